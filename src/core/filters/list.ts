import type { Problem } from './problems';

export const LIST_FAILURES = ['network', 'status', 'empty', 'notAList', 'tooLarge', 'storage'] as const;

export type ListFailure = (typeof LIST_FAILURES)[number];

/** A list as it is offered, before any fetch. */
export interface ListOffer {
    name: string;
    sourceUrl: string;
    enabled: boolean;
}

export interface FilterList extends ListOffer {
    id: string;
    /** When the server last sent or confirmed the rules. Null while the device has none of them. */
    lastFetched: number | null;
    ruleCount: number;
    skippedCount: number;
    etag: string | null;
    /** The last update, if it failed. The rules from before it still apply. */
    failure: { reason: ListFailure; at: number } | null;
}

export interface ListSource {
    text: string;
    /** Whether it may use the rules that can do harm, such as the `trusted-*` scriptlets. */
    trusted: boolean;
}

export interface SkippedRule {
    text: string;
    problem: Problem;
}

export const LIST_SIZE_LIMIT = 50_000_000;

/** The list that ships with the app. It can be switched off, but is never fetched or removed. */
export const STARTER_LIST_ID = 'starter';
/** The user's own rules, as verdicts name them. */
export const OWN_RULES_ID = 'own';
