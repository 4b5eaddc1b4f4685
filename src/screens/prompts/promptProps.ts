import type { Prompt, PromptAnswer, PromptKind } from '../../runtime/prompts';

export interface PromptProps<Kind extends PromptKind> {
    details: Prompt<Kind>['details'];
    /** Null dismisses the question. */
    onAnswer(answer: PromptAnswer<Kind> | null): void;
}
