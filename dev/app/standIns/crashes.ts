import type { Crashes } from '../../../src/services/crashes';

export const crashes: Crashes = {
    onUncaught(listener) {
        // The browser also sends this event, with no error, for warnings of its own.
        window.addEventListener('error', ({ error }) => error && listener(error));
        window.addEventListener('unhandledrejection', ({ reason }) => listener(reason));
    },
};
