import type { Database, KeyValues, Sql } from '../services/storage';
import { storageFaultOf } from './faults';

const DAMAGE_KEY = 'damageFound';
const SET_ASIDE_KEY = 'filesSetAside';

/** The database of the user's data as a whole, and what becomes of it when it is damaged. */
export class DataFile {
    readonly database: Database;
    private onDamage: (() => void) | null = null;

    constructor(
        private readonly sql: Sql,
        private readonly keyValues: KeyValues,
    ) {
        const database = sql.open('winnow.db');
        this.database = {
            ...database,
            query: (text, parameters) => database.query(text, parameters).catch(error => this.examine(error)),
            transact: statements => database.transact(statements).catch(error => this.examine(error)),
        };
    }

    /** Damage can lie in a part that is seldom read. The first that is met is told of, and noted for the next start. */
    watchForDamage(listener: () => void): void {
        this.onDamage = listener;
    }

    async wasFoundDamaged(): Promise<boolean> {
        return (await this.keyValues.get(DAMAGE_KEY)) !== null;
    }

    overlookDamage(): Promise<void> {
        return this.keyValues.remove(DAMAGE_KEY);
    }

    /** Keeps the file under another name, and leaves an empty database in its place. */
    async setAside(now: number): Promise<void> {
        const name = `winnow-damaged-${now}.db`;
        const names = [...(await this.namesSetAside()), name];
        // The small values speak of the old file: that it was given the first filter lists, that it syncs.
        await this.keyValues.clear();
        await this.keyValues.set(SET_ASIDE_KEY, names.join(' '));
        await this.database.moveTo(name);
    }

    /** They hold history, and cannot be edited. */
    async deleteFilesSetAside(): Promise<void> {
        for (const name of await this.namesSetAside()) {
            await this.sql.open(name).destroy();
        }
        await this.keyValues.remove(SET_ASIDE_KEY);
    }

    private async namesSetAside(): Promise<string[]> {
        return (await this.keyValues.get(SET_ASIDE_KEY))?.split(' ') ?? [];
    }

    private async examine(error: unknown): Promise<never> {
        const { onDamage } = this;
        if (onDamage && storageFaultOf(error) === 'damaged') {
            this.onDamage = null;
            await this.keyValues.set(DAMAGE_KEY, 'yes').finally(onDamage);
        }
        throw error;
    }
}
