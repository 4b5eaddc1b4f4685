export const FAILURE_REASONS = [
    'network',
    'server',
    'busy',
    'refused',
    'webPage',
    'changed',
    'badRange',
    'badAnswer',
    'noSpace',
    'storage',
    'folder',
    'pageGone',
] as const;

export type FailureReason = (typeof FAILURE_REASONS)[number];

export interface Failure {
    reason: FailureReason;
    status?: number;
    neededBytes?: number;
    retryAfterMs?: number;
}

export class DownloadError extends Error {
    constructor(readonly failure: Failure) {
        super(failure.reason);
    }
}

/** What an error means for a download. `otherwise` is the likely cause at the place where it was caught. */
export function failureOf(error: unknown, otherwise: FailureReason): Failure {
    if (error instanceof DownloadError) {
        return error.failure;
    }
    return { reason: /ENOSPC|no space left|disk is full/i.test(String(error)) ? 'noSpace' : otherwise };
}

/** Whether a fresh link to the same file could help. */
export function isLinkFailure({ reason }: Failure): boolean {
    return reason === 'refused' || reason === 'webPage';
}
