import type { RecordsRepository } from '../../storage/assistant/records';
import { Watched } from '../watched';

/** A short stored list. A change shows only once it is stored. */
export class Records<Item> extends Watched<Item[]> {
    constructor(private readonly repository: RecordsRepository<Item>) {
        super([]);
    }

    async load(): Promise<void> {
        this.set(await this.repository.load());
    }

    async save(item: Item): Promise<void> {
        await this.repository.save(item);
        await this.load();
    }

    async remove(id: string): Promise<void> {
        await this.repository.remove(id);
        await this.load();
    }
}
