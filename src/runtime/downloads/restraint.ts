import { isBatteryLow } from '../../core/downloads/rules';
import type { Settings } from '../../core/settings';
import type { Services } from '../../services';
import type { Connection } from '../../services/network';
import type { Battery } from '../../services/power';
import { Watched } from '../watched';

/** The state in which the network or the battery holds all downloads, or null while they may run. */
export class Restraint extends Watched<'waitingWifi' | 'pausedBattery' | 'queued' | null> {
    private connection: Connection | null = null;
    private battery: Battery | null = null;
    private isLow = false;

    constructor(
        private readonly services: Pick<Services, 'network' | 'power'>,
        private readonly settings: Watched<Settings>,
    ) {
        super('queued');
    }

    /** `wasLow` carries the battery's margin across a restart. */
    async follow(wasLow: boolean): Promise<void> {
        const { network, power } = this.services;
        this.isLow = wasLow;
        network.onChange(connection => this.update(connection, this.battery));
        power.onChange(battery => this.update(this.connection, battery));
        this.settings.watch(() => this.update(this.connection, this.battery));
        const [connection, battery] = await Promise.all([network.connection(), power.battery()]);
        this.update(this.connection ?? connection, this.battery ?? battery);
    }

    private update(connection: Connection | null, battery: Battery | null): void {
        this.connection = connection;
        this.battery = battery;
        if (!connection || !battery) {
            return;
        }
        const { wifiOnly, lowBatteryPct } = this.settings.value;
        this.isLow = isBatteryLow(battery, lowBatteryPct, this.isLow);
        if (wifiOnly && connection !== 'unmetered') {
            this.set('waitingWifi');
        } else if (this.isLow) {
            this.set('pausedBattery');
        } else {
            this.set(connection === 'offline' ? 'queued' : null);
        }
    }
}
