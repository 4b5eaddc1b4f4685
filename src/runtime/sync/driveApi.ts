import * as v from 'valibot';
import { originOf } from '../../core/address/url';
import { FILE_LIMIT } from '../../core/sync/file';
import { type Problem, SyncFailure } from '../../core/sync/status';
import type { Services } from '../../services';
import type { HttpHead, HttpMethod } from '../../services/http';
import { Json } from '../../storage/rows';
import { fetchFollowing, readText, TooLargeError } from '../http';

export interface DriveRequest {
    method?: HttpMethod;
    headers?: Record<string, string>;
    text?: string;
}

export interface DriveAnswer extends HttpHead {
    text: string;
}

const Refusal = Json(v.object({ error: v.object({ errors: v.array(v.object({ reason: v.string() })) }) }));

const PROBLEMS_BY_REASON = new Map<string, Problem>([
    ['rateLimitExceeded', 'unreachable'],
    ['userRateLimitExceeded', 'unreachable'],
    ['storageQuotaExceeded', 'full'],
    ['quotaExceeded', 'full'],
    ['forbidden', 'reconnect'],
    ['insufficientPermissions', 'reconnect'],
    ['insufficientScopes', 'reconnect'],
]);

const PROBLEMS_BY_STATUS = new Map<number, Problem>([
    [401, 'reconnect'],
    [404, 'overtaken'],
    [408, 'unreachable'],
    [412, 'overtaken'],
    [429, 'unreachable'],
]);

function problemOf({ status, text }: DriveAnswer): Problem {
    const refusal = v.safeParse(Refusal, text);
    const byReason = refusal.success ? PROBLEMS_BY_REASON.get(refusal.output.error.errors[0]?.reason) : undefined;
    return PROBLEMS_BY_STATUS.get(status) ?? byReason ?? (status >= 500 ? 'unreachable' : 'refused');
}

/** Sends the requests of one sync with the user's token, and turns whatever goes wrong into a `SyncFailure`. */
export class DriveApi {
    private token: string | null = null;
    private stopping = new AbortController();

    constructor(private readonly services: Pick<Services, 'google' | 'http'>) {}

    /** Breaks off the request that is under way, and sends no other. */
    stop(): void {
        this.stopping.abort();
    }

    /** `target` is a path, or an address that Drive gave. */
    async send(target: string, request: DriveRequest = {}): Promise<DriveAnswer> {
        const { apiOrigin } = this.services.google;
        const url = target.startsWith('/') ? apiOrigin + target : target;
        if (originOf(url) !== apiOrigin) {
            throw new SyncFailure('refused');
        }
        const answer = await this.sendWithGoodToken(url, request).catch(error => {
            throw new SyncFailure(error instanceof TooLargeError ? 'tooLarge' : 'unreachable');
        });
        if (answer === null || answer.status >= 300) {
            throw new SyncFailure(answer ? problemOf(answer) : 'reconnect');
        }
        return answer;
    }

    async ask<Output>(
        target: string,
        schema: v.GenericSchema<unknown, Output>,
        request?: DriveRequest,
    ): Promise<Output> {
        return contentOf(await this.send(target, request), schema);
    }

    private async sendWithGoodToken(url: string, request: DriveRequest): Promise<DriveAnswer | null> {
        const answer = await this.sendOnce(url, request);
        if (answer?.status !== 401 || this.token === null) {
            return answer;
        }
        await this.services.google.dropToken(this.token);
        this.token = null;
        return this.sendOnce(url, request);
    }

    /** Null if there is no token to be had. */
    private async sendOnce(url: string, { method = 'GET', headers, text }: DriveRequest): Promise<DriveAnswer | null> {
        this.token ??= await this.services.google.token();
        if (this.token === null) {
            return null;
        }
        if (!this.stopping.signal.aborted) {
            // A signal holds on to every request that it was given to.
            this.stopping = new AbortController();
        }
        const response = await fetchFollowing(this.services.http, {
            url,
            method,
            // Google compresses an answer only for an agent that has "gzip" in its name.
            headers: { ...headers, Authorization: `Bearer ${this.token}`, 'User-Agent': 'Winnow (gzip)' },
            body: text === undefined ? undefined : { data: text, encoding: 'utf8' },
            signal: this.stopping.signal,
        });
        return { status: response.status, headers: response.headers, text: await readText(response.body, FILE_LIMIT) };
    }
}

export function contentOf<Output>({ text }: DriveAnswer, schema: v.GenericSchema<unknown, Output>): Output {
    const { success, output } = v.safeParse(Json(schema), text);
    if (!success) {
        throw new SyncFailure('unreachable');
    }
    return output;
}
