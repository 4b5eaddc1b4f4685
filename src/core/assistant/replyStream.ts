import { createParser } from 'eventsource-parser';
import { DIALECTS, type Piece } from './dialects';
import { ChatFailure, type ErrorBody, failureOf } from './problem';
import type { DialectId } from './providers';

export interface Reply {
    text: string;
    reasoning: string;
    isCutShort: boolean;
}

/** In characters. Each is several times what a model writes. */
const REPLY_LIMIT = 200_000;
const EVENT_LIMIT = 1_000_000;
const ERROR_LIMIT = 20_000;

function parseBody(json: string): ErrorBody | null {
    try {
        // Gemini wraps some errors in an array.
        return [JSON.parse(json)].flat()[0] ?? null;
    } catch {
        return null;
    }
}

/** Puts a reply together from the body of an answer, piece by piece. It throws `ChatFailure`. */
export class ReplyStream {
    text = '';
    private reasoning = '';
    private ending: Piece['ending'];
    private isStream = false;
    /** Whatever was no event. An error comes as bare JSON, from Gemini and Grok even under status 200. */
    private stray = '';
    private readonly parser = createParser({
        maxBufferSize: EVENT_LIMIT,
        onEvent: ({ data }) => this.take(data),
        onComment: () => (this.isStream = true),
        onError: ({ line = '' }) => (this.stray += line),
    });

    constructor(
        private readonly dialect: DialectId,
        private readonly status: number,
    ) {}

    get wantsMore(): boolean {
        return this.ending === undefined && this.stray.length < ERROR_LIMIT;
    }

    feed(piece: string): void {
        this.parser.feed(piece);
    }

    finish(): Reply {
        this.feed('\n\n');
        const { text, reasoning, ending } = this;
        if (ending === undefined) {
            const body = parseBody(this.stray);
            throw this.isStream && !body?.error
                ? new ChatFailure('interrupted')
                : failureOf(this.dialect, this.status, body);
        }
        if (ending !== 'whole' && ending !== 'cutShort') {
            throw new ChatFailure(ending);
        }
        if (text.trim() === '') {
            throw new ChatFailure('empty');
        }
        return { text, reasoning, isCutShort: ending === 'cutShort' };
    }

    private take(data: string): void {
        this.isStream = true;
        if (data === '[DONE]') {
            this.ending ??= 'whole';
        }
        if (this.ending || data === '') {
            return;
        }
        const event = parseBody(data);
        if (!event || event.error) {
            throw event ? failureOf(this.dialect, this.status, event) : new ChatFailure('interrupted');
        }
        const { text, reasoning, ending } = DIALECTS[this.dialect].read(event);
        this.text += text ?? '';
        if (this.reasoning.length < REPLY_LIMIT) {
            this.reasoning += reasoning ?? '';
        }
        this.ending = this.text.length > REPLY_LIMIT ? 'cutShort' : ending;
    }
}
