import type { PagePermission } from '../services/webViewClient';
import type { PageToolPrompts } from './pageTools/prompts';
import { Watched } from './watched';

/** Each thing that the user can be asked on a page's behalf, and the form of the answer. */
export interface PromptKinds extends PageToolPrompts {
    /** Shows nothing. It is answered as soon as a question could be shown. */
    inView: [null, true];
    permission: [{ origin: string; permissions: PagePermission[] }, 'once' | 'always' | 'block'];
    resendForm: [{ name: string; origin: string }, 'send'];
    scriptHost: [{ name: string; host: string; offersAll: boolean }, 'once' | 'always' | 'all' | 'block'];
    subscribe: [{ sourceUrl: string }, never];
    systemDenied: [{ permissions: PagePermission[] }, 'openSettings'];
}

export type PromptKind = keyof PromptKinds;
export type PromptAnswer<Kind extends PromptKind> = PromptKinds[Kind][1];

export interface Prompt<Kind extends PromptKind = PromptKind> {
    id: number;
    kind: Kind;
    /** It is shown only while this tab is, so that it cannot seem to come from another site. */
    tabId: string;
    details: PromptKinds[Kind][0];
}

/** A page that asks in a loop gets no further than this. */
const LIMIT_PER_TAB = 8;

/** The questions that wait for the user, oldest first. */
export class Prompts extends Watched<Prompt[]> {
    private readonly waiting = new Map<number, (answer: never) => void>();
    private lastId = 0;

    constructor() {
        super([]);
    }

    /** Null if the question was dismissed, or its page went away. */
    ask<Kind extends PromptKind>(
        kind: Kind,
        tabId: string,
        details: Prompt<Kind>['details'],
    ): Promise<PromptAnswer<Kind> | null> {
        if (this.of(tabId).length >= LIMIT_PER_TAB) {
            return Promise.resolve(null);
        }
        return new Promise(resolve => {
            const id = ++this.lastId;
            this.waiting.set(id, resolve);
            this.set([...this.value, { id, kind, tabId, details }]);
        });
    }

    answer<Kind extends PromptKind>({ id }: Prompt<Kind>, answer: PromptAnswer<Kind> | null): void {
        this.waiting.get(id)?.(answer as never);
        this.waiting.delete(id);
        this.set(this.value.filter(prompt => prompt.id !== id));
    }

    withdraw(tabId: string): void {
        this.of(tabId).forEach(prompt => this.answer(prompt, null));
    }

    private of(tabId: string): Prompt[] {
        return this.value.filter(prompt => prompt.tabId === tabId);
    }
}
