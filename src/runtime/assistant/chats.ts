import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';
import uuid from 'react-native-uuid';
import { type Chat, isReplying, type Message, type Thread, turnsFor } from '../../core/assistant/chat';
import type { AiModel } from '../../core/assistant/model';
import { type PageCopy, titleFrom } from '../../core/assistant/pageCopy';
import type { Services } from '../../services';
import type { ChatsRepository } from '../../storage/assistant/chats';
import type { HistoryScope } from '../../storage/library/history';
import type { Stretch } from '../../storage/library/statements';
import { Watched } from '../watched';
import type { ChatClient } from './chatClient';
import { receiveReply } from './receiveReply';

/** Who is to reply, and under which prompt. */
export interface Responder {
    model: AiModel;
    promptId: string | null;
    systemText: string;
}

export interface Question {
    /** An open chat to go on with. Any other id begins a new one. */
    chatId: string;
    incognito: boolean;
    text: string;
    page: PageCopy | null;
}

interface Events {
    changed: () => void;
    unsaved: (error: unknown) => void;
}

const AWAITED = { role: 'assistant', text: '', reasoning: '', status: 'sending', page: null, problem: null } as const;

function withoutPageText(message: Message): Message {
    return message.page?.text ? { ...message, page: { ...message.page, text: '' } } : message;
}

/** The chats. A reply goes on arriving whether or not its chat is in view. */
export class Chats {
    /** The saved chats that have been opened, and all incognito ones, which exist nowhere else. */
    readonly opened = new Watched<Thread[]>([]);
    readonly events = createNanoEvents<Events>();
    private readonly replies = new Map<string, AbortController>();
    /** Keeps a late write from bringing back what was just deleted. */
    private readonly inOrder = new Mutex();

    constructor(
        private readonly repository: ChatsRepository,
        private readonly client: ChatClient,
        private readonly time: Pick<Services, 'clock' | 'scheduler'>,
    ) {}

    async search(query: string, incognito: boolean, stretch: Stretch): Promise<Chat[]> {
        if (!incognito) {
            return this.repository.search(query, stretch);
        }
        const matches = (text: string): boolean => text.toLowerCase().includes(query.toLowerCase());
        return this.ofIncognito()
            .filter(({ title, messages }) => matches(title) || messages.some(({ text }) => matches(text)))
            .slice(stretch.offset, stretch.offset + stretch.limit);
    }

    open(id: string): Promise<Thread | undefined> {
        return this.inOrder.runExclusive(async () => {
            const thread = this.find(id) ?? (await this.repository.load(id));
            return thread && this.show(thread);
        });
    }

    /** The chat last held about a page, in that kind of tab. */
    async openAbout(pageUrl: string, incognito: boolean): Promise<Thread | undefined> {
        const chat = incognito
            ? this.ofIncognito().find(thread => thread.pageUrl === pageUrl)
            : await this.repository.newestAbout(pageUrl);
        return chat && this.open(chat.id);
    }

    /** Settles once the question is stored and on its way. False if the chat is still busy with a reply. */
    ask({ chatId, incognito, text, page }: Question, responder: Responder): Promise<boolean> {
        return this.begin(chatId, responder, (before, createdAt) => {
            const reply = { ...AWAITED, id: uuid.v4(), chatId, createdAt };
            const question: Message = { ...reply, id: uuid.v4(), role: 'user', status: 'done', text, page };
            const earlier = before?.messages ?? [];
            return {
                ...(before ?? { id: chatId, title: page?.title || titleFrom(text), createdAt, incognito }),
                pageUrl: before?.pageUrl ?? page?.url ?? null,
                messages: [...(page ? earlier.map(withoutPageText) : earlier), question, reply],
            };
        });
    }

    /** Asks the last question again. The new reply takes the place of the old. */
    retry(chatId: string, responder: Responder): Promise<boolean> {
        return this.begin(chatId, responder, (before, createdAt) => {
            const [question, reply] = before?.messages.slice(-2) ?? [];
            const again = [
                { ...question, createdAt },
                { ...reply, ...AWAITED, createdAt },
            ];
            return before && reply ? { ...before, messages: [...before.messages.slice(0, -2), ...again] } : null;
        });
    }

    stop(chatId: string): void {
        this.replies.get(chatId)?.abort();
    }

    remove(id: string): Promise<void> {
        return this.inOrder.runExclusive(async () => {
            await this.repository.remove(id);
            this.drop([id]);
        });
    }

    /** Erases the saved messages of a time range, a site, or both. `{}` is all of them. */
    clear(scope: HistoryScope): Promise<void> {
        return this.inOrder.runExclusive(async () => this.drop(await this.repository.clear(scope)));
    }

    endIncognito(): Promise<void> {
        return this.inOrder.runExclusive(() => this.drop(this.ofIncognito().map(thread => thread.id)));
    }

    private begin(
        chatId: string,
        responder: Responder,
        extend: (before: Thread | undefined, now: number) => Omit<Thread, 'modelId' | 'promptId' | 'updatedAt'> | null,
    ): Promise<boolean> {
        return this.inOrder.runExclusive(async () => {
            const before = this.find(chatId);
            const updatedAt = this.time.clock.now();
            const extended = isReplying(before) ? null : extend(before, updatedAt);
            if (extended) {
                const thread = { ...extended, modelId: responder.model.id, promptId: responder.promptId, updatedAt };
                await this.repository.save(thread, before?.messages ?? []);
                this.receive(this.show(thread), responder).catch(error => this.events.emit('unsaved', error));
                this.events.emit('changed');
            }
            return extended !== null;
        });
    }

    private async receive(thread: Thread, { model, systemText }: Responder): Promise<void> {
        const asked = thread.messages.slice(0, -1);
        const [question, awaited] = thread.messages.slice(-2);
        const stopping = new AbortController();
        const isWanted = (): boolean => this.replies.get(thread.id) === stopping;
        const showWith = (reply: Partial<Message>): Thread =>
            this.show({ ...thread, messages: [...asked, { ...awaited, ...reply }] });

        this.replies.set(thread.id, stopping);
        const reply = await receiveReply(this.client, this.time.scheduler, {
            model,
            turns: turnsFor(question, asked, systemText),
            signal: stopping.signal,
            onText: text => isWanted() && showWith({ text }),
        });
        await this.inOrder.runExclusive(async () => {
            if (isWanted()) {
                this.replies.delete(thread.id);
                await this.repository.save(showWith(reply), asked);
            }
        });
    }

    private find(id: string): Thread | undefined {
        return this.opened.value.find(thread => thread.id === id);
    }

    private ofIncognito(): Thread[] {
        return this.opened.value.filter(thread => thread.incognito).sort((a, b) => b.updatedAt - a.updatedAt);
    }

    private show(thread: Thread): Thread {
        this.opened.set([thread, ...this.opened.value.filter(other => other.id !== thread.id)]);
        return thread;
    }

    private drop(ids: string[]): void {
        for (const id of ids) {
            this.stop(id);
            this.replies.delete(id);
        }
        this.opened.set(this.opened.value.filter(thread => !ids.includes(thread.id)));
        this.events.emit('changed');
    }
}
