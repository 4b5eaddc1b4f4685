import type { Database } from '../services/storage';

/** How many requests were blocked on each day, written `YYYY-MM-DD`. No site or address is kept. */
export class BlockedCountsRepository {
    constructor(private readonly database: Database) {}

    /** Also forgets the days before `firstDay`. */
    add(day: string, count: number, firstDay: string): Promise<void> {
        return this.database.transact([
            [
                'INSERT INTO blockedCounts VALUES (?, ?) ON CONFLICT (day) DO UPDATE SET count = count + excluded.count',
                [day, count],
            ],
            ['DELETE FROM blockedCounts WHERE day < ?', [firstDay]],
        ]);
    }

    clearSince(firstDay: string): Promise<void> {
        return this.database.transact([['DELETE FROM blockedCounts WHERE day >= ?', [firstDay]]]);
    }

    async totalSince(firstDay: string): Promise<number> {
        const [{ sum }] = await this.database.query('SELECT total(count) AS sum FROM blockedCounts WHERE day >= ?', [
            firstDay,
        ]);
        return Number(sum);
    }
}
