import type { RequestType } from './requestTypes';

/** A request as a page script saw it. WebKit blocks by itself and tells the app nothing, so the report is made of these. */
export interface SeenLoad {
    url: string;
    type: RequestType;
    /** False where it failed, and where the page cannot tell. */
    arrived: boolean;
}

export const LOADS_PER_CALL = 100;
