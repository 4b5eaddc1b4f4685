import { version } from '../../../package.json';
import type { Crashes } from '../../../src/services/crashes';

export const crashes: Crashes = {
    versions: () => `${version} on a simulated phone`,
    onUncaught(listener) {
        // The browser also sends this event, with no error, for warnings of its own.
        window.addEventListener('error', ({ error }) => error && listener(error));
        window.addEventListener('unhandledrejection', ({ reason }) => listener(reason));
    },
};
