import fc from 'fast-check';
import { createNanoEvents } from 'nanoevents';
import { nodeCrypto } from '../../dev/host/crypto';
import { DEFAULTS } from '../../src/constants/defaults';
import { waitLeft } from '../../src/core/lock/misses';
import { LOCK_SETTINGS } from '../../src/core/lock/rules';
import { isSharedSetting } from '../../src/core/sync/settingReach';
import { AppLock } from '../../src/runtime/lock/appLock';
import { Switcher } from '../../src/runtime/lock/switcher';
import { overseen } from '../../src/runtime/overseen';
import { LiveSettings } from '../../src/runtime/settings';
import { openStorage } from '../support/openStorage';

const PIN = '258014';
const broken = () => Promise.reject(new Error('The keystore is broken'));

/** A phone whose app has a PIN, and has just been started again. */
async function lockedPhone({ hasScreenLock = true } = {}) {
    const { storage } = await openStorage();
    const events = createNanoEvents();
    const keystore = new Map();
    const phone = { uptime: 500_000, hasScreenLock, keystore, launch, show: shown => events.emit('shown', shown) };
    phone.services = {
        clock: { now: Date.now, sinceBoot: () => phone.uptime },
        crypto: nodeCrypto,
        logger: { error() {} },
        owner: {
            sensor: async () => (phone.hasScreenLock ? 'fingerprint' : null),
            hasScreenLock: async () => phone.hasScreenLock,
            confirm: async () => true,
        },
        secrets: {
            get: async key => keystore.get(key) ?? null,
            set: async (key, value) => keystore.set(key, value),
            remove: async key => keystore.delete(key),
        },
        shell: { onForegroundChange: listener => events.on('shown', listener) },
    };

    async function launch() {
        const settings = new LiveSettings(storage.settings, phone.services.clock, DEFAULTS.settings);
        const switcher = new Switcher({ setHiddenFromSwitcher: hidden => (phone.isHidden = hidden) });
        phone.lock = new AppLock(phone.services, settings, switcher);
        await settings.load();
    }

    await launch();
    await phone.lock.setPin(PIN);
    await launch();
    return phone;
}

test('the PIN is kept only as a slow hash with a salt of its own', async () => {
    const [a, b] = [await lockedPhone(), await lockedPhone()].map(phone => phone.keystore.get('lock.pin'));
    const { salt, rounds, hash } = JSON.parse(a);
    expect(a).not.toContain(PIN);
    expect(rounds).toBeGreaterThanOrEqual(100_000);
    expect(hash).toBe(await nodeCrypto.pbkdf2(PIN, salt, rounds));
    expect(b).not.toContain(hash);
});

test('nothing opens, changes or removes the lock without proof, and a proof serves once', async () => {
    const phone = await lockedPhone();
    const { lock } = phone;
    await lock.proveByPin('0000');
    expect(() => lock.unlock()).toThrow();
    await expect(lock.setPin('0000')).rejects.toThrow();
    await lock.proveByPin(PIN);
    lock.unlock();
    await expect(lock.turnOff()).rejects.toThrow();
    expect(phone.isHidden).toBe(true);
    await lock.proveByPin(PIN);
    await lock.turnOff();
    expect([phone.isHidden, phone.keystore.size]).toEqual([false, 0]);
});

test('guesses made all at once are counted, and a reboot does not end the wait', async () => {
    const phone = await lockedPhone();
    const verdicts = await Promise.all([...'12345', PIN].map(pin => phone.lock.proveByPin(pin)));
    expect(verdicts.map(verdict => verdict.triesLeft ?? verdict.kind)).toEqual([4, 3, 2, 1, 'mustWait', 'mustWait']);
    phone.uptime = 29_999;
    await phone.launch();
    expect(await phone.lock.proveByPin(PIN)).toEqual({ kind: 'mustWait' });
    phone.uptime = 30_000;
    expect(await phone.lock.proveByPin('0000')).toEqual({ kind: 'wrong', triesLeft: 4 });
    expect(await phone.lock.proveByPin(PIN)).toEqual({ kind: 'right' });
});

test('whenever the phone reboots, a wait is never cut short, nor longer than 30 s', () => {
    const span = fc.nat(90_000);
    fc.assert(
        fc.property(span, span, span, (lastAt, untilReboot, uptime) => {
            const left = waitLeft({ count: 10, lastAt }, uptime);
            return left >= 30_000 - untilReboot - uptime && left <= 30_000;
        }),
        { seed: 9 },
    );
});

test('a guess that cannot be counted gets no verdict, right or wrong', async () => {
    const { lock, services } = await lockedPhone();
    services.secrets.set = broken;
    await expect(lock.proveByPin('0000')).rejects.toThrow();
    await expect(lock.proveByPin(PIN)).rejects.toThrow();
});

test.each([
    [59_999, 'open'],
    [60_000, 'locked'],
])('after %i ms away the app is %s, also if it was left while the PIN was being checked', async (away, phase) => {
    const phone = await lockedPhone();
    const checked = phone.lock.proveByPin(PIN);
    phone.show(false);
    await checked;
    phone.lock.unlock();
    expect(phone.lock.phase.value).toBe('away');
    phone.uptime += away;
    phone.show(true);
    expect(phone.lock.phase.value).toBe(phase);
});

test('a screen lock and fingerprint added behind the owner’s back count only once the PIN has been typed', async () => {
    const phone = await lockedPhone({ hasScreenLock: false });
    phone.hasScreenLock = true;
    await phone.lock.unlockBySensor({});
    expect([phone.lock.isOpen, await phone.lock.proveByScreenLock({})]).toEqual([false, 'unavailable']);
    await phone.lock.proveByPin(PIN);
    await phone.launch();
    await phone.lock.unlockBySensor({});
    expect(phone.lock.isOpen).toBe(true);
});

test.each([
    ['emptied', phone => phone.keystore.clear()],
    ['damaged', phone => phone.keystore.set('lock.pin', '{"salt"')],
    ['broken', phone => Object.assign(phone.services.secrets, { get: broken, set: broken, remove: broken })],
])('with the keystore %s the app stays locked, and the screen lock still lets its owner in', async (_, harm) => {
    const phone = await lockedPhone();
    harm(phone);
    await phone.launch();
    await phone.lock.proveByPin(PIN).catch(() => {});
    expect(() => phone.lock.unlock()).toThrow();
    await phone.lock.proveByScreenLock({});
    await phone.lock.turnOff();
    expect(phone.lock.isOpen).toBe(true);
});

test('the system’s permission dialog waits for the lock to open', async () => {
    const { lock } = await lockedPhone();
    const request = jest.fn(async () => true);
    const granted = overseen({ permissions: { request } }, () => ({ lock })).permissions.request('camera');
    await lock.proveByPin(PIN);
    expect(request).not.toHaveBeenCalled();
    lock.unlock();
    expect(await granted).toBe(true);
});

test('no setting of the lock or the statistics may leave the device', () => {
    expect([...Object.keys(LOCK_SETTINGS), 'statsEnabled'].filter(isSharedSetting)).toEqual([]);
});
