import DeviceInfo from 'react-native-device-info';
import type { Crashes } from '../services/crashes';

interface RejectionTracker {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
}

declare const global: { HermesInternal?: { enablePromiseRejectionTracker(tracker: RejectionTracker): void } };

const LAST_WRITE_MS = 1000;

export const crashes: Crashes = {
    versions: () =>
        `${DeviceInfo.getReadableVersion()} on ${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
    onUncaught(listener) {
        const passOn = ErrorUtils.getGlobalHandler();
        ErrorUtils.setGlobalHandler((error, isFatal) => {
            const patience = new Promise<void>(resolve => setTimeout(resolve, LAST_WRITE_MS));
            void Promise.race([listener(error), patience]).finally(() => passOn(error, isFatal));
        });
        // React Native itself tracks rejections only in a debug build.
        global.HermesInternal?.enablePromiseRejectionTracker({
            allRejections: true,
            onUnhandled: (_, reason) => listener(reason),
        });
    },
};
