import * as v from 'valibot';
import { CATEGORIES, type Category } from './records';

/** These stop one category, and the others go on. */
export const FILE_PROBLEMS = ['damaged', 'newer', 'tooLarge', 'full'] as const;
export type FileProblem = (typeof FILE_PROBLEMS)[number];

/** `overtaken` is a file that another device changed or deleted between two of our requests. */
export type Problem = FileProblem | 'offline' | 'unreachable' | 'overtaken' | 'reconnect' | 'refused' | 'failed';

export class SyncFailure extends Error {
    constructor(readonly problem: Problem) {
        super(`Sync stopped: ${problem}`);
    }
}

const TallySchema = v.object({ received: v.number(), deleted: v.number(), sent: v.number() });

export type Tally = v.InferOutput<typeof TallySchema>;

/** The part of the status that outlasts a restart. */
export const SyncMemorySchema = v.object({
    account: v.nullable(v.string()),
    syncedAt: v.nullable(v.number()),
    lastChanges: v.nullable(v.object({ at: v.number(), tallies: v.record(v.picklist(CATEGORIES), TallySchema) })),
});

export type SyncMemory = v.InferOutput<typeof SyncMemorySchema>;

export interface SyncStatus extends SyncMemory {
    isSyncing: boolean;
    problem: Exclude<Problem, FileProblem> | null;
    fileProblems: Partial<Record<Category, FileProblem>>;
    /** Bookmarks that were deleted elsewhere, in such numbers that the user is asked. `titles` has the first few. */
    heldDeletion: { count: number; titles: string[] } | null;
}

export const DISCONNECTED: SyncStatus = {
    account: null,
    syncedAt: null,
    lastChanges: null,
    isSyncing: false,
    problem: null,
    fileProblems: {},
    heldDeletion: null,
};

export function isFileProblem(problem: Problem): problem is FileProblem {
    return FILE_PROBLEMS.some(each => each === problem);
}

/** Whether waiting will not help. */
export function needsUser({ problem, fileProblems, heldDeletion }: SyncStatus): boolean {
    return problem === 'reconnect' || heldDeletion !== null || Object.values(fileProblems).some(Boolean);
}
