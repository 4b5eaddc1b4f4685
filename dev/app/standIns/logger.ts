import type { Logger } from '../../../src/services/logger';

export const logger: Logger = { error: (what, cause) => console.error(what, cause) };
