import * as v from 'valibot';
import type { AiModel } from '../../core/assistant/model';
import type { SystemPrompt } from '../../core/assistant/prompts';
import { PROVIDER_IDS } from '../../core/assistant/providers';
import type { Database } from '../../services/storage';
import { upsert, validRows } from '../rows';

/** A short list, kept in the order that it was made in. */
export interface RecordsRepository<Item> {
    load(): Promise<Item[]>;
    save(item: Item): Promise<unknown>;
    remove(id: string): Promise<unknown>;
}

function records<Item extends object>(
    database: Database,
    table: string,
    schema: v.GenericSchema<unknown, Item>,
): RecordsRepository<Item> {
    return {
        load: async () => validRows(await database.query(`SELECT * FROM ${table} ORDER BY rowid`), schema),
        save: item => database.query(...upsert(table, 'id', item)),
        remove: id => database.query(`DELETE FROM ${table} WHERE id = ?`, [id]),
    };
}

export function modelsRepository(database: Database): RecordsRepository<AiModel> {
    const ModelRow = v.object({
        id: v.string(),
        provider: v.picklist(PROVIDER_IDS),
        baseUrl: v.string(),
        modelName: v.string(),
        label: v.string(),
        keyRef: v.string(),
    });
    return records(database, 'models', ModelRow);
}

export function promptsRepository(database: Database): RecordsRepository<SystemPrompt> {
    return records(database, 'systemPrompts', v.object({ id: v.string(), name: v.string(), systemText: v.string() }));
}
