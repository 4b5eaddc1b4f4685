import { createNanoEvents } from 'nanoevents';
import * as v from 'valibot';
import { COUNTERS, FAULT_LIMIT, type Report } from '../core/diagnostics/report';
import type { Database, SqlStatement } from '../services/storage';
import { validRows } from './rows';

const CountRow = v.object({ name: v.picklist(COUNTERS), count: v.number() });
const FaultRow = v.object({ what: v.string(), trace: v.string(), count: v.number(), lastDay: v.string() });

const ADD_COUNT =
    'INSERT INTO usageCounts VALUES (?, ?) ON CONFLICT (name) DO UPDATE SET count = count + excluded.count';
// Replacing gives a fault the highest rowid, which is thus the order in which they last happened.
const ADD_FAULT = `REPLACE INTO faults
    VALUES (?1, ?2, ?3 + coalesce((SELECT count FROM faults WHERE what = ?1 AND trace = ?2), 0), ?4)`;

/** The usage counts and the latest faults. */
export class DiagnosticsRepository {
    readonly events = createNanoEvents<{ changed: () => void }>();

    constructor(private readonly database: Database) {}

    async load(): Promise<Report> {
        const counts = validRows(await this.database.query('SELECT * FROM usageCounts'), CountRow);
        return {
            counts: Object.fromEntries(counts.map(({ name, count }) => [name, count])),
            faults: validRows(await this.database.query('SELECT * FROM faults ORDER BY rowid DESC'), FaultRow),
        };
    }

    add({ counts, faults }: Report): Promise<void> {
        return this.change([
            ...Object.entries(counts).map((entry): SqlStatement => [ADD_COUNT, entry]),
            ...faults
                .map(({ what, trace, count, lastDay }): SqlStatement => [ADD_FAULT, [what, trace, count, lastDay]])
                .reverse(),
            [
                'DELETE FROM faults WHERE rowid NOT IN (SELECT rowid FROM faults ORDER BY rowid DESC LIMIT ?)',
                [FAULT_LIMIT],
            ],
        ]);
    }

    clear(): Promise<void> {
        return this.change([['DELETE FROM usageCounts'], ['DELETE FROM faults']]);
    }

    private async change(statements: SqlStatement[]): Promise<void> {
        await this.database.transact(statements);
        this.events.emit('changed');
    }
}
