export interface SystemPrompt {
    id: string;
    name: string;
    systemText: string;
}

export const PROMPT_LIMIT = 20_000;

/** These are read by a model, so they are not translated. Their names are. */
export const BUILT_IN_PROMPTS = {
    summary:
        'You help someone who is reading a web page on a phone. When asked for a summary, write it in {language}: ' +
        'one bold sentence with the main point, then three to six short bullet points. Keep the names and figures ' +
        'that matter, and add nothing that the page does not say. Answer other questions briefly, and say so when ' +
        'the page does not hold the answer.',
    translator:
        'Translate what the user writes into {language}, or the page if they ask for that. Use another language if ' +
        'they name one. Keep the meaning, tone and layout, leave names and code as they are, and give only the ' +
        'translation.',
    code:
        'You are an experienced programmer. Give the answer first, then the reason in a few sentences. Put code in ' +
        'fenced blocks with short lines, point out faults and risks, and say when you are unsure.',
};

export type BuiltInPromptId = keyof typeof BUILT_IN_PROMPTS;

export function isBuiltIn(id: string): id is BuiltInPromptId {
    return id in BUILT_IN_PROMPTS;
}

/** Empty where there is no such prompt. */
export function systemTextOf(id: string | null, own: SystemPrompt[], language: string): string {
    const text = id !== null && isBuiltIn(id) ? BUILT_IN_PROMPTS[id] : own.find(prompt => prompt.id === id)?.systemText;
    return (text ?? '').split('{language}').join(language);
}
