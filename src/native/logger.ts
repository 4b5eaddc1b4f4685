import type { Logger } from '../services/logger';

/** Silent in release, where an error's text could put an address into the system log. */
export const logger: Logger = {
    error(what, cause) {
        if (__DEV__) {
            console.error(what, cause);
        }
    },
};
