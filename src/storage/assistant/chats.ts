import * as v from 'valibot';
import { hostOf } from '../../core/address/url';
import type { Chat, Message, Thread } from '../../core/assistant/chat';
import { PROBLEM_REASONS } from '../../core/assistant/problem';
import type { Database, SqlValue } from '../../services/storage';
import type { HistoryScope } from '../library/history';
import type { Stretch } from '../library/statements';
import { Json, upsert, validRows } from '../rows';

const QUERY_LIMIT = 200;

const ChatRow = v.object({
    id: v.string(),
    pageUrl: v.nullable(v.string()),
    title: v.string(),
    modelId: v.string(),
    promptId: v.nullable(v.string()),
    createdAt: v.number(),
    updatedAt: v.number(),
});

const Page = v.object({
    url: v.string(),
    title: v.string(),
    text: v.string(),
    openings: v.array(v.string()),
    words: v.number(),
    isCut: v.boolean(),
});

const MessageRow = v.object({
    id: v.string(),
    chatId: v.string(),
    role: v.picklist(['user', 'assistant']),
    text: v.string(),
    createdAt: v.number(),
    status: v.picklist(['done', 'failed']),
    page: v.nullable(Json(Page)),
    reasoning: v.string(),
    problem: v.nullable(Json(v.object({ reason: v.picklist(PROBLEM_REASONS), status: v.optional(v.number()) }))),
});

/** A pattern that finds `text` anywhere and in either case. LIKE knows the cases of ASCII only. */
function globFor(text: string): string {
    const letters = Array.from(text.slice(0, QUERY_LIMIT), letter => {
        const cases = letter.toLowerCase() + letter.toUpperCase();
        return cases !== letter + letter || '*?['.includes(letter) ? `[${letter}${cases}]` : letter;
    });
    return `*${letters.join('')}*`;
}

/** A reply on its way is stored as what it will be if the app is killed. */
function atRest(message: Message): Message {
    return message.status === 'sending'
        ? { ...message, status: 'failed', problem: { reason: 'interrupted' } }
        : message;
}

export class ChatsRepository {
    constructor(private readonly database: Database) {}

    /** Those with `query` in their title, site or a message, newest first. */
    search(query: string, { offset, limit }: Stretch): Promise<Chat[]> {
        const pattern = globFor(query);
        return this.select(
            `WHERE title GLOB ? OR host GLOB ? OR EXISTS (SELECT 1 FROM messages WHERE chatId = chats.id AND text GLOB ?)
             ORDER BY updatedAt DESC LIMIT ? OFFSET ?`,
            [pattern, pattern, pattern, limit, offset],
        );
    }

    async newestAbout(pageUrl: string): Promise<Chat | undefined> {
        return (await this.select('WHERE pageUrl = ? ORDER BY updatedAt DESC LIMIT 1', [pageUrl]))[0];
    }

    async load(id: string): Promise<Thread | undefined> {
        const rows = await this.database.query('SELECT * FROM messages WHERE chatId = ? ORDER BY rowid', [id]);
        const [chat] = await this.select('WHERE id = ?', [id]);
        return chat && { ...chat, incognito: false, messages: validRows(rows, MessageRow) };
    }

    /** Stores a chat with those of its messages that are not in `unchanged`. An incognito chat is left out. */
    async save({ incognito, messages, ...chat }: Thread, unchanged: Message[]): Promise<void> {
        if (!incognito) {
            const changed = messages.filter((message, i) => message !== unchanged[i]);
            await this.database.transact([
                upsert('chats', 'id', { ...chat, host: hostOf(chat.pageUrl ?? '') }),
                ...changed.map(message => upsert('messages', 'id', atRest(message))),
            ]);
        }
    }

    async remove(id: string): Promise<void> {
        await this.database.query('DELETE FROM chats WHERE id = ?', [id]);
    }

    /** Deletes what was said within a scope, and gives the ids of the chats concerned. Their earlier messages stay. */
    async clear({ since = 0, site }: HistoryScope): Promise<string[]> {
        const inScope = `updatedAt >= ?${site === undefined ? '' : " AND substr('.' || host, ?) = ?"}`;
        const scope = site === undefined ? [since] : [since, -site.length - 1, `.${site}`];
        const ids = `SELECT id FROM chats WHERE ${inScope}`;
        const own = 'FROM messages WHERE chatId = chats.id';
        const ifPageRemains = `CASE WHEN EXISTS (SELECT 1 ${own} AND page IS NOT NULL) THEN`;
        const [rows] = await Promise.all([
            this.database.query(ids, scope),
            this.database.transact([
                [`DELETE FROM messages WHERE createdAt >= ? AND chatId IN (${ids})`, [since, ...scope]],
                [`DELETE FROM chats WHERE NOT EXISTS (SELECT 1 ${own})`],
                [
                    `UPDATE chats SET updatedAt = (SELECT max(createdAt) ${own}),
                     pageUrl = ${ifPageRemains} pageUrl END, host = ${ifPageRemains} host ELSE '' END WHERE ${inScope}`,
                    scope,
                ],
            ]),
        ]);
        return rows.map(row => String(row.id));
    }

    private async select(clauses: string, parameters: SqlValue[]): Promise<Chat[]> {
        return validRows(await this.database.query(`SELECT * FROM chats ${clauses}`, parameters), ChatRow);
    }
}
