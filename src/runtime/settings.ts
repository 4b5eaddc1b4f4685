import type { Settings } from '../core/settings';
import type { Clock } from '../services/time';
import type { SettingsRepository } from '../storage/settings';
import { Watched } from './watched';

/** The user's settings. A change shows only once it is stored. */
export class LiveSettings extends Watched<Settings> {
    constructor(
        private readonly repository: SettingsRepository,
        private readonly clock: Clock,
        private readonly defaults: Settings,
    ) {
        super(defaults);
    }

    async load(): Promise<void> {
        this.set({ ...this.defaults, ...(await this.repository.load()) });
    }

    async change(changes: Partial<Settings>): Promise<void> {
        await this.repository.save(changes, this.clock.now());
        this.set({ ...this.value, ...changes });
    }
}
