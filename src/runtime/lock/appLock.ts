import type { Services } from '../../services';
import type { OwnerQuestion, Sensor } from '../../services/owner';
import type { Unsubscribe } from '../../services/subscription';
import type { LiveSettings } from '../settings';
import { Watched } from '../watched';
import { type PinVerdict, StoredPin } from './storedPin';
import type { Switcher } from './switcher';

/** While `away` the content is already hidden, so that none of it shows before the return has been judged. */
export type LockPhase = 'open' | 'away' | 'locked';

type Needs = Pick<Services, 'clock' | 'crypto' | 'logger' | 'owner' | 'secrets' | 'shell'>;

/** Decides when the app is locked, and who may open it or change the PIN. */
export class AppLock {
    readonly phase = new Watched<LockPhase>('locked');
    private readonly pin: StoredPin;
    private leftAt: number | null = null;
    /** Whether the PIN or the screen lock has just been given. It is good for one use, and ends on leaving the app. */
    private isProven = false;
    private stopConcealing: Unsubscribe | null = null;

    constructor(
        private readonly services: Needs,
        private readonly settings: LiveSettings,
        switcher: Switcher,
    ) {
        this.pin = new StoredPin(services);
        services.shell.onForegroundChange(inForeground => (inForeground ? this.comeBack() : this.leave()));
        settings.watch(({ lockEnabled }) => {
            if (lockEnabled) {
                this.stopConcealing ??= switcher.conceal();
            } else {
                this.stopConcealing?.();
                this.stopConcealing = null;
                this.open();
            }
        });
    }

    get isOpen(): boolean {
        return this.phase.value === 'open';
    }

    /** Those who wait go on in the order in which they came. */
    async whenOpen(): Promise<void> {
        if (!this.isOpen) {
            await new Promise<void>(resolve => {
                const stop = this.phase.watch(() => this.isOpen && resolve(stop()));
            });
        }
    }

    waitLeft(): Promise<number> {
        return this.pin.waitLeft();
    }

    /** The sensor that may unlock the app, if any. */
    async sensor(): Promise<Sensor | null> {
        const isAllowed = this.settings.value.lockUsesSensor && (await this.pin.trustsPhone());
        return isAllowed ? this.services.owner.sensor() : null;
    }

    async unlockBySensor(question: OwnerQuestion): Promise<void> {
        if ((await this.sensor()) && (await this.services.owner.confirm('sensor', question))) {
            this.open();
        }
    }

    async proveByPin(pin: string): Promise<PinVerdict> {
        const verdict = await this.pin.check(pin);
        this.isProven = verdict.kind === 'right';
        return verdict;
    }

    async proveByScreenLock(question: OwnerQuestion): Promise<'proven' | 'refused' | 'unavailable'> {
        const { owner } = this.services;
        if (!(await owner.hasScreenLock()) || !(await this.pin.trustsPhone())) {
            return 'unavailable';
        }
        this.isProven = await owner.confirm('screenLock', question);
        return this.isProven ? 'proven' : 'refused';
    }

    unlock(): void {
        this.requireProof();
        this.open();
    }

    /** Also switches the lock on, and leaves the app open. */
    async setPin(pin: string): Promise<void> {
        this.requireProof();
        await this.pin.set(pin);
        await this.settings.change({ lockEnabled: true });
        this.open();
    }

    /** For when the settings have been lost. Sites' sign-ins and the assistant's keys have not, and stay guarded. */
    async reinstate(): Promise<void> {
        if (!this.isOpen && (await this.pin.exists())) {
            await this.settings.change({ lockEnabled: true });
        }
    }

    async turnOff(): Promise<void> {
        this.requireProof();
        await this.settings.change({ lockEnabled: false });
        // A broken keystore must not keep the owner from their data.
        await this.pin.remove().catch(error => this.services.logger.error('The PIN could not be removed', error));
    }

    private requireProof(): void {
        if (this.settings.value.lockEnabled && !this.isProven) {
            throw new Error('Neither the PIN nor the screen lock was given');
        }
    }

    private open(): void {
        this.isProven = false;
        // A slow check can end after the user has left.
        const phase = this.leftAt !== null && this.settings.value.lockEnabled ? 'away' : 'open';
        if (phase !== this.phase.value) {
            this.phase.set(phase);
        }
    }

    private leave(): void {
        this.leftAt = this.services.clock.sinceBoot();
        this.isProven = false;
        if (this.isOpen && this.settings.value.lockEnabled) {
            this.phase.set('away');
        }
    }

    private comeBack(): void {
        const { leftAt } = this;
        this.leftAt = null;
        if (leftAt !== null && this.phase.value === 'away') {
            const isLate = this.services.clock.sinceBoot() - leftAt >= this.settings.value.lockTimeoutSec * 1000;
            this.phase.set(isLate ? 'locked' : 'open');
        }
    }
}
