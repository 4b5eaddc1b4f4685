import type { RequestType } from './requestTypes';

/** A request as a page script saw it. WebKit tells the app nothing of what it blocks, so these have to. */
export interface SeenLoad {
    url: string;
    type: RequestType;
    /** False where it failed, and where the page cannot tell. */
    arrived: boolean;
}

export const LOADS_PER_CALL = 100;
