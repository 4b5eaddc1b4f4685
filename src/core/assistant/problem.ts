import type { DialectId } from './providers';

export const PROBLEM_REASONS = [
    'noKey',
    'keyRejected',
    'noCredit',
    'rateLimited',
    'overloaded',
    'unknownModel',
    'tooLong',
    'blocked',
    'unreachable',
    'interrupted',
    'redirected',
    'notAnApi',
    'refused',
    'empty',
    'stopped',
    'cutShort',
] as const;

export type ProblemReason = (typeof PROBLEM_REASONS)[number];

/** Why a reply failed or is not whole. It holds none of the provider's words, which can repeat part of the key. */
export interface Problem {
    reason: ProblemReason;
    status?: number;
}

export class ChatFailure extends Error {
    readonly problem: Problem;

    constructor(reason: ProblemReason, status?: number) {
        super(reason);
        this.problem = { reason, status };
    }
}

/** Grok's `error` is a string, with its code beside it. */
export interface ErrorBody {
    error?: string | { code?: string | number | null } | null;
}

/**
 * The first to match wins, since providers share a status between several problems. Each is tried on the status, the
 * error's code (Zhipu's have four digits) and the body, in that order on one line. "Quota" and "billing" prove
 * nothing: Gemini's plain rate limit speaks of both.
 */
const SIGNS: [ProblemReason, RegExp][] = [
    ['keyRejected', /^401|^\d+ 100[0-4] |api_key_invalid|incorrect api key|authentication_error/i],
    ['noCredit', /^402|^\d+ 1113 |insufficient_quota|exceeded_current_quota|credit balance|credits|prepayment/i],
    ['overloaded', /^(503|529)|^\d+ (1305|1312) |overloaded/i],
    ['rateLimited', /^429|^\d+ 130[23] |rate_limit/i],
    ['blocked', /^\d+ 1301 |content_filter/i],
    ['tooLong', /^413|^\d+ 1261 |context[ _](window|length)|prompt (is too long|length)|token (count|limit|length)/i],
    ['unknownModel', /^404|^\d+ 1211 |model[ _]not[ _](exist|found)/i],
];

/** `body` is null for an answer that is not JSON. An error inside a stream comes under status 200. */
export function failureOf(dialect: DialectId, httpStatus: number, body: ErrorBody | null): ChatFailure {
    const code = typeof body?.error === 'object' ? body.error?.code : null;
    const status = httpStatus === 200 && /^[45]\d\d$/.test(String(code)) ? Number(code) : httpStatus;
    if (status >= 300 && status < 400) {
        return new ChatFailure('redirected');
    }
    if (!body?.error && [200, 404, 405].includes(status)) {
        return new ChatFailure('notAnApi');
    }
    const evidence = `${status} ${code} ${JSON.stringify(body)}`;
    const [reason] = SIGNS.find(([, sign]) => sign.test(evidence)) ?? [];
    if (reason) {
        return new ChatFailure(reason);
    }
    if (status === 403 && dialect === 'gemini') {
        return new ChatFailure('keyRejected');
    }
    return status === 200 ? new ChatFailure('interrupted') : new ChatFailure('refused', status);
}
