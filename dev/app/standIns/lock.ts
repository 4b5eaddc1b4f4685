import type { Services } from '../../../src/services';
import type { Owner } from '../../../src/services/owner';
import type { Phone } from '../phone';

function createOwner(phone: Phone): Owner {
    return {
        sensor: async () => (phone.now.guard === 'fingerprint' ? 'fingerprint' : null),
        hasScreenLock: async () => phone.now.guard !== 'none',
        confirm: (by, { title }) =>
            new Promise(resolve => {
                // The system asks one question at a time, and drops it when the app is left.
                phone.events.emit('ownerAnswered', false);
                const stops = [phone.events.on('ownerAnswered', end), phone.watch('inForeground', () => end(false))];

                function end(isOwner: boolean): void {
                    stops.forEach(stop => stop());
                    phone.set({ ownerQuestion: null });
                    resolve(isOwner);
                }

                phone.set({ ownerQuestion: { by, title } });
            }),
    };
}

/** The fingerprint reader, the screen lock and the app switcher. */
export function createLockServices(phone: Phone): Pick<Services, 'curtain' | 'owner'> {
    return {
        curtain: {
            setHiddenFromSwitcher: isHiddenFromSwitcher => phone.set({ isHiddenFromSwitcher }),
            setSealed(viewId, sealed) {
                document.getElementById(viewId)?.toggleAttribute('inert', sealed);
                // On a phone the question has to be cancelled to get at the PIN pad. Here it stands beside it.
                if (!sealed) {
                    phone.events.emit('ownerAnswered', false);
                }
            },
        },
        owner: createOwner(phone),
    };
}
