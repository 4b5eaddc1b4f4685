import type { Turn } from './chat';
import type { AiModel } from './model';
import type { ProblemReason } from './problem';
import type { DialectId } from './providers';

/** What one event of a stream adds to a reply. */
export interface Piece {
    text?: string | null;
    reasoning?: string | null;
    ending?: 'whole' | ProblemReason;
}

interface Dialect<Event> {
    request(
        model: Pick<AiModel, 'provider' | 'modelName'>,
        turns: Turn[],
        key: string,
    ): { path: string; headers: Record<string, string>; body: object };
    read(event: Event): Piece;
}

interface OpenAiEvent {
    choices?: {
        delta?: { content?: string | null; reasoning_content?: string | null; refusal?: string | null };
        finish_reason?: string | null;
    }[];
}

interface AnthropicEvent {
    type?: string;
    delta?: { type?: string; text?: string; stop_reason?: string | null };
}

interface GeminiEvent {
    candidates?: { content?: { parts?: { text?: string; thought?: boolean }[] }; finishReason?: string }[];
    promptFeedback?: { blockReason?: string };
}

/** Anthropic alone needs a cap. The others refuse one for some models, as they do a temperature. */
const ANTHROPIC_OUTPUT_TOKENS = 8192;

/** The providers' words for why a reply ended early. No two use one word differently. */
const EARLY_ENDINGS: [ProblemReason, RegExp][] = [
    ['cutShort', /length|max_tokens|continuation|context_window/i],
    ['blocked', /content_filter|refusal|sensitive|safety|recitation|blocklist|prohibited|spii/i],
    ['overloaded', /insufficient_system_resource/],
    ['interrupted', /error|other|malformed/i],
];

function endingOf(word: string | null | undefined): Piece['ending'] {
    return word ? (EARLY_ENDINGS.find(([, words]) => words.test(word))?.[0] ?? 'whole') : undefined;
}

function takeSystem(turns: Turn[]): [string | undefined, Turn[]] {
    return turns[0].role === 'system' ? [turns[0].text, turns.slice(1)] : [undefined, turns];
}

const openai: Dialect<OpenAiEvent> = {
    request: ({ provider, modelName }, turns, key) => ({
        path: '/chat/completions',
        headers: { Authorization: `Bearer ${key}` },
        body: {
            model: modelName,
            stream: true,
            messages: turns.map(({ role, text, reasoning }) => ({
                role,
                content: text,
                reasoning_content: (provider === 'kimi' && reasoning) || undefined,
            })),
        },
    }),
    read({ choices }) {
        const { delta, finish_reason: word } = choices?.[0] ?? {};
        return {
            text: delta?.content,
            reasoning: delta?.reasoning_content,
            ending: delta?.refusal ? 'blocked' : endingOf(word),
        };
    },
};

const anthropic: Dialect<AnthropicEvent> = {
    request({ modelName }, turns, key) {
        const [system, rest] = takeSystem(turns);
        const messages = rest.map(({ role, text }) => ({ role, content: text }));
        return {
            path: '/messages',
            headers: { 'x-api-key': key, 'anthropic-version': '2026-10-21' },
            body: { model: modelName, stream: true, max_tokens: ANTHROPIC_OUTPUT_TOKENS, system, messages },
        };
    },
    read: ({ type, delta }) => ({
        text: delta?.type === 'text_delta' ? delta.text : null,
        ending: type === 'message_stop' ? 'whole' : endingOf(delta?.stop_reason),
    }),
};

const gemini: Dialect<GeminiEvent> = {
    request({ modelName }, turns, key) {
        const [system, rest] = takeSystem(turns);
        return {
            path: `/models/${encodeURIComponent(modelName.replace(/^models\//, ''))}:streamGenerateContent?alt=sse`,
            headers: { 'x-goog-api-key': key },
            body: {
                systemInstruction: system && { parts: [{ text: system }] },
                contents: rest.map(({ role, text }) => ({ role: role === 'user' ? role : 'model', parts: [{ text }] })),
            },
        };
    },
    read({ candidates, promptFeedback }) {
        const { content, finishReason } = candidates?.[0] ?? {};
        return {
            text: content?.parts?.map(part => (part.thought ? '' : part.text)).join(''),
            ending: promptFeedback?.blockReason ? 'blocked' : endingOf(finishReason),
        };
    },
};

export const DIALECTS: Record<DialectId, Dialect<object>> = { openai, anthropic, gemini };
