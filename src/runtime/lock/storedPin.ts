import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { type Misses, MissesSchema, NO_MISSES, triesLeft, waitLeft } from '../../core/lock/misses';
import { Pin } from '../../core/lock/rules';
import type { Services } from '../../services';
import { Json } from '../../storage/rows';

/** `missing` follows a restore from another phone's backup, which brings the setting and leaves the keystore behind. */
export type PinVerdict = { kind: 'right' | 'mustWait' | 'missing' } | { kind: 'wrong'; triesLeft: number };

const PIN_KEY = 'lock.pin';
const MISSES_KEY = 'lock.misses';
const ROUNDS = 120_000;

const PinRecord = v.object({ salt: v.string(), rounds: v.number(), hash: v.string(), hadScreenLock: v.boolean() });

/** The PIN's hash and the count of wrong tries, both in the keystore. A call rejects if that cannot be used. */
export class StoredPin {
    private readonly checking = new Mutex();

    constructor(private readonly services: Pick<Services, 'clock' | 'crypto' | 'owner' | 'secrets'>) {}

    async set(pin: string): Promise<void> {
        const { crypto, owner, secrets } = this.services;
        const salt = crypto.randomHex(16);
        const hash = await crypto.pbkdf2(v.parse(Pin, pin), salt, ROUNDS);
        await secrets.remove(MISSES_KEY);
        await this.write(PIN_KEY, { salt, rounds: ROUNDS, hash, hadScreenLock: await owner.hasScreenLock() });
    }

    /** One that cannot be read could not be checked either, so it counts as none. */
    async exists(): Promise<boolean> {
        return (await this.read(PIN_KEY, PinRecord).catch(() => null)) !== null;
    }

    async remove(): Promise<void> {
        await Promise.all([PIN_KEY, MISSES_KEY].map(key => this.services.secrets.remove(key)));
    }

    check(pin: string): Promise<PinVerdict> {
        const { clock, crypto, owner, secrets } = this.services;
        return this.checking.runExclusive(async (): Promise<PinVerdict> => {
            const [record, before] = await Promise.all([this.read(PIN_KEY, PinRecord), this.misses()]);
            if (!record) {
                return { kind: 'missing' };
            }
            if (waitLeft(before, clock.sinceBoot()) > 0) {
                return { kind: 'mustWait' };
            }
            const hash = await crypto.pbkdf2(pin, record.salt, record.rounds);
            // Every try is first stored as a miss, so that neither a killed app nor a full disk gives a free guess.
            const misses = { count: before.count + 1, lastAt: clock.sinceBoot() };
            await this.write(MISSES_KEY, misses);
            if (hash !== record.hash) {
                return triesLeft(misses) > 0 ? { kind: 'wrong', triesLeft: triesLeft(misses) } : { kind: 'mustWait' };
            }
            await secrets.remove(MISSES_KEY);
            const hadScreenLock = await owner.hasScreenLock();
            if (hadScreenLock !== record.hadScreenLock) {
                await this.write(PIN_KEY, { ...record, hadScreenLock });
            }
            return { kind: 'right' };
        });
    }

    /** The milliseconds until a PIN is taken again. */
    async waitLeft(): Promise<number> {
        return waitLeft(await this.misses(), this.services.clock.sinceBoot());
    }

    /**
     * Anyone can give an unguarded phone a screen lock and a fingerprint, so these count only if the phone had a screen
     * lock when the PIN was last typed. Where the PIN cannot be read they are the one way in that is left.
     */
    async trustsPhone(): Promise<boolean> {
        const record = await this.read(PIN_KEY, PinRecord).catch(() => null);
        return record?.hadScreenLock ?? true;
    }

    private async misses(): Promise<Misses> {
        return (await this.read(MISSES_KEY, MissesSchema)) ?? NO_MISSES;
    }

    private async read<Value>(key: string, schema: v.GenericSchema<unknown, Value>): Promise<Value | null> {
        const result = v.safeParse(Json(schema), await this.services.secrets.get(key));
        return result.success ? result.output : null;
    }

    private write(key: string, value: Misses | v.InferOutput<typeof PinRecord>): Promise<void> {
        return this.services.secrets.set(key, JSON.stringify(value));
    }
}
