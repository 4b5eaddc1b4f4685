import type { Services } from '../../../src/services';
import type { Scheduler } from '../../../src/services/time';
import type { Phone } from '../phone';

/** The simulated phone has a mail app, a dialler, a messenger and a map. */
const APP_SCHEMES = /^(mailto|tel|sms|geo):/;

function createScheduler(phone: Phone): Scheduler {
    return {
        // A timer would be slowed to one a second in a browser tab that is out of view.
        yield: () =>
            new Promise(resolve => {
                const { port1, port2 } = new MessageChannel();
                port1.onmessage = () => resolve(port1.close());
                port2.postMessage(null);
            }),
        after(milliseconds, task) {
            const dueAt = performance.now() + phone.now.skippedMs + milliseconds;
            let timer: ReturnType<typeof setTimeout> | undefined;
            const unwatch = phone.conditions.watch(wind);

            function cancel(): void {
                clearTimeout(timer);
                unwatch();
            }

            function fire(): void {
                cancel();
                task();
            }

            function wind(): void {
                clearTimeout(timer);
                if (phone.now.inForeground || phone.now.notification) {
                    timer = setTimeout(fire, Math.max(0, dueAt - performance.now() - phone.now.skippedMs));
                }
            }

            wind();
            return cancel;
        },
    };
}

/** The services that follow the panel's controls. */
export function createPhoneServices(
    phone: Phone,
): Pick<Services, 'clock' | 'network' | 'permissions' | 'scheduler' | 'sharing' | 'shell'> {
    const show = async (systemShows: string): Promise<void> => phone.set({ systemShows });
    return {
        clock: {
            now: () => Date.now() + phone.now.skippedMs + phone.now.clockErrorMs,
            sinceBoot: () => performance.timeOrigin + performance.now() + phone.now.skippedMs - phone.now.bootedAt,
        },
        network: {
            connection: async () => phone.now.connection,
            onChange: listener => phone.watch('connection', listener),
        },
        permissions: {
            request: async permission => !phone.now.deniedPermissions.includes(permission),
            isGranted: async permission => !phone.now.deniedPermissions.includes(permission),
            openSettings: () => show('The app’s permissions'),
        },
        scheduler: createScheduler(phone),
        sharing: {
            copy: async clipboard => phone.set({ clipboard }),
            paste: async () => phone.now.clipboard,
            share: text => show(`The share sheet for ${text}`),
        },
        shell: {
            onForegroundChange: listener => phone.watch('inForeground', listener),
            onBack(listener) {
                phone.backListeners.add(listener);
                return () => phone.backListeners.delete(listener);
            },
            leave: () => phone.set({ inForeground: false }),
            onHandover: listener => phone.events.on('handover', listener),
            openDefaultBrowserSettings: () => show('The choice of a default browser'),
            async openInApp(url, packageName) {
                const isTaken = APP_SCHEMES.test(url);
                await (isTaken && show(`${packageName ?? 'Another app'} with ${url}`));
                return isTaken;
            },
            language: () => navigator.language,
            tick() {},
            setKeyboardLearning: keyboardLearns => phone.set({ keyboardLearns }),
        },
    };
}
