import type { Accent } from '../settings';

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
    /** Lets a tab that is reopened take its old place. */
    position: number;
}

/** Only normal tabs are grouped. */
export interface TabGroup {
    id: string;
    name: string;
    color: Accent;
    position: number;
}

/** A page can make its title as long as it likes. */
export const TITLE_LIMIT = 300;
export const GROUP_NAME_LIMIT = 60;
