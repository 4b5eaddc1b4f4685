export interface AwakeTab {
    id: string;
    lastActive: number;
    /** It is in view, or would lose something by sleeping. */
    mustStay: boolean;
}

export const AWAKE_LIMIT = 5;

/** The tabs last used keep their web views, and so does any older one that must. */
export function tabsToSleep(awake: AwakeTab[]): string[] {
    return [...awake]
        .sort((a, b) => b.lastActive - a.lastActive)
        .slice(AWAKE_LIMIT)
        .filter(tab => !tab.mustStay)
        .map(tab => tab.id);
}
