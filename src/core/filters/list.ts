export type ListFailure = 'network' | 'status' | 'empty' | 'notAList' | 'tooLarge' | 'storage';

/** A list as it is offered, before any fetch. */
export interface ListOffer {
    name: string;
    sourceUrl: string;
    enabled: boolean;
}

export interface FilterList extends ListOffer {
    id: string;
    /** When the server last sent or confirmed the rules. */
    lastFetched: number | null;
    ruleCount: number;
    skippedCount: number;
    etag: string | null;
    /** The last update, if it failed. The rules from before it still apply. */
    failure: { reason: ListFailure; at: number } | null;
}

export const LIST_SIZE_LIMIT = 50_000_000;
