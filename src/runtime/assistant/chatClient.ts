import type { Turn } from '../../core/assistant/chat';
import { DIALECTS } from '../../core/assistant/dialects';
import type { AiModel } from '../../core/assistant/model';
import { ChatFailure } from '../../core/assistant/problem';
import { PROVIDERS } from '../../core/assistant/providers';
import { type Reply, ReplyStream } from '../../core/assistant/replyStream';
import type { Services } from '../../services';
import { fetchFollowing, type HttpResponse } from '../http';

/** A saved model, or one that is being tested with a key that was just typed. */
type Recipient = Pick<AiModel, 'provider' | 'baseUrl' | 'modelName'> & ({ keyRef: string } | { key: string });

interface SendOptions {
    signal?: AbortSignal;
    /** Called with all of the text so far. */
    onText?(text: string): void;
}

/** A model that thinks first can be silent for minutes, and the user can stop it. */
const SILENCE_LIMIT_MS = 300_000;

export class ChatClient {
    constructor(private readonly services: Pick<Services, 'http' | 'secrets'>) {}

    /** One POST, which is never repeated and follows no redirect. It rejects only with a `ChatFailure`. */
    async send(model: Recipient, messages: Turn[], { signal, onText }: SendOptions = {}): Promise<Reply> {
        const { http, secrets } = this.services;
        const key = 'key' in model ? model.key : await secrets.get(model.keyRef).catch(() => null);
        if (!key) {
            throw new ChatFailure('noKey');
        }
        const { dialect } = PROVIDERS[model.provider];
        let response: HttpResponse | undefined;
        try {
            const { path, headers, body } = DIALECTS[dialect].request(model, messages, key);
            response = await fetchFollowing(http, {
                url: model.baseUrl + path,
                method: 'POST',
                headers: { ...headers, 'Content-Type': 'application/json' },
                body: { data: JSON.stringify(body), encoding: 'utf8' },
                timeout: SILENCE_LIMIT_MS,
                follows: false,
                signal,
            });
            const stream = new ReplyStream(dialect, response.status);
            let piece: string | null;
            while (stream.wantsMore && (piece = await response.body.readText()) !== null) {
                stream.feed(piece);
                onText?.(stream.text);
            }
            return stream.finish();
        } catch (error) {
            throw error instanceof ChatFailure ? error : new ChatFailure(response ? 'interrupted' : 'unreachable');
        } finally {
            response?.body.close();
        }
    }
}
