import { streamSSE } from 'hono/streaming';
import { TEST_LOGINS } from '../directory';
import type { Site } from '../startSites';

interface ChatRequest {
    model: string;
    messages: { role: string; content: string }[];
}

const { key, modelName } = TEST_LOGINS['Assistant, as OpenAI'];
const WORD_PAUSE_MS = 15;

/** The page's title, and the first sentence of its first paragraphs. */
function summaryOf(question: string): string {
    const title = question.split('\n')[1];
    const points = Array.from(
        question.matchAll(/^(\[¶\d+\]) (.{30,300}?[.。])/gm),
        ([, mark, text]) => `- ${text} ${mark}`,
    );
    return [`**${title}.**`, ...points.slice(0, 4)].join('\n');
}

function replyTo(question: string): string {
    const [asked] = question.split('</page>\n\n').slice(-1);
    return asked !== question && /summar/i.test(asked)
        ? summaryOf(question)
        : `The demo model can only summarise and repeat. You wrote:\n\n${asked}`;
}

/** A provider that speaks as OpenAI does. The model `limited` is rate limited, and `cut` breaks off. */
export function define(site: Site): void {
    site.post('/v1/chat/completions', async c => {
        const { model, messages } = await c.req.json<ChatRequest>();
        if (c.req.header('Authorization') !== `Bearer ${key}`) {
            return c.json({ error: { code: 'invalid_api_key', message: 'Incorrect API key provided.' } }, 401);
        }
        if (model === 'limited') {
            return c.json({ error: { code: 'rate_limit_exceeded', message: 'Too many requests.' } }, 429);
        }
        if (model !== modelName && model !== 'cut') {
            return c.json({ error: { code: 'model_not_found', message: 'There is no such model.' } }, 404);
        }
        const words = replyTo(messages[messages.length - 1].content).split(/(?= )/);
        return streamSSE(c, async stream => {
            for (const content of model === 'cut' ? words.slice(0, words.length / 2) : words) {
                await stream.writeSSE({ data: JSON.stringify({ choices: [{ delta: { content } }] }) });
                await stream.sleep(WORD_PAUSE_MS);
            }
            await (model !== 'cut' && stream.writeSSE({ data: '[DONE]' }));
        });
    });
}
