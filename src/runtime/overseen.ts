import type { Services } from '../services';
import type { Runtime } from '.';

/**
 * The services as the rest of the app gets them: each logged error also goes to the diagnostics, and no page can put
 * the system's permission dialog over the lock. The runtime is built from the result, and so is handed in late.
 */
export function overseen(services: Services, runtime: () => Pick<Runtime, 'diagnostics' | 'lock'>): Services {
    const { logger, permissions } = services;
    return {
        ...services,
        logger: {
            error(what, cause) {
                logger.error(what, cause);
                runtime().diagnostics.record(what, cause);
            },
        },
        permissions: {
            ...permissions,
            async request(permission) {
                await runtime().lock.whenOpen();
                return permissions.request(permission);
            },
        },
    };
}
