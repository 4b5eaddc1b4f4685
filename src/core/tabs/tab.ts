export interface Tab {
    id: string;
    /** The last committed address, or the one that the tab was opened for. */
    url: string;
    title: string;
    groupId: string | null;
    /** The tab whose page opened this one. */
    openerId: string | null;
    incognito: boolean;
    lastActive: number;
}

/** A page can make its title as long as it likes. */
export const TITLE_LIMIT = 300;
