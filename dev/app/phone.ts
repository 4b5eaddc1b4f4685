import { createNanoEvents } from 'nanoevents';
import { Watched } from '../../src/runtime/watched';
import type { Connection } from '../../src/services/network';
import type { SystemPermission } from '../../src/services/permissions';
import type { Battery } from '../../src/services/power';
import type { Handover } from '../../src/services/shell';
import type { Utterance } from '../../src/services/speech';
import type { Unsubscribe } from '../../src/services/subscription';

export interface Conditions {
    connection: Connection;
    battery: Battery;
    isNearlyFull: boolean;
    /** The text of the foreground service's notification, while there is one. */
    notification: string;
    inForeground: boolean;
    isRotated: boolean;
    /** Whether the link to the host is up. */
    isConnected: boolean;
    bootedAt: number;
    /** Time that was skipped, which moves both clocks. */
    skippedMs: number;
    /** How far the user has set the wall clock wrong. */
    clockErrorMs: number;
    clipboard: string;
    /** Whether the keyboard may learn from the app's field that last had the focus. */
    keyboardLearns: boolean;
    /** The address of the picture that is held up to the camera, if any. */
    cameraSubject: string;
    isCameraBusy: boolean;
    hasVoices: boolean;
    /** Whether an utterance lasts until it is finished from the panel. */
    holdsSpeech: boolean;
    utterance: Utterance | null;
    deniedPermissions: SystemPermission[];
    /** What keeps the phone itself shut. A fingerprint needs a screen lock too. */
    guard: 'fingerprint' | 'screenLock' | 'none';
    ownerQuestion: { by: 'sensor' | 'screenLock'; title: string } | null;
    isHiddenFromSwitcher: boolean;
    /** The last thing that the app asked the operating system to show. */
    systemShows: string;
}

/** What a phone would supply from outside the app. The panel sets it, and the stand-ins pass it on. */
export class Phone {
    readonly events = createNanoEvents<{
        handover: (handover: Handover) => void;
        ownerAnswered: (isOwner: boolean) => void;
    }>();
    readonly backListeners = new Set<() => boolean>();
    readonly conditions = new Watched<Conditions>({
        connection: 'unmetered',
        battery: { percent: 80, isPluggedIn: false },
        isNearlyFull: false,
        notification: '',
        inForeground: true,
        isRotated: false,
        isConnected: true,
        bootedAt: Date.now() - 60_000,
        skippedMs: 0,
        clockErrorMs: 0,
        clipboard: '',
        keyboardLearns: true,
        cameraSubject: '',
        isCameraBusy: false,
        hasVoices: true,
        holdsSpeech: false,
        utterance: null,
        deniedPermissions: [],
        guard: 'fingerprint',
        ownerQuestion: null,
        isHiddenFromSwitcher: false,
        systemShows: '',
    });

    constructor(
        readonly number: number,
        /** The capabilities that its web view lacks. */
        readonly lacks: string[] = [],
    ) {}

    get now(): Conditions {
        return this.conditions.value;
    }

    set(changes: Partial<Conditions>): void {
        this.conditions.set({ ...this.now, ...changes });
    }

    watch<Key extends keyof Conditions>(key: Key, listener: (value: Conditions[Key]) => void): Unsubscribe {
        return this.conditions.watch((now, before) => now[key] !== before[key] && listener(now[key]));
    }

    pressBack(): void {
        if (![...this.backListeners].reverse().some(listener => listener())) {
            this.set({ inForeground: false });
        }
    }
}
