import * as v from 'valibot';

export const PIN_LENGTH = { least: 4, most: 12 };
export const LOCK_TIMEOUTS_SEC = [0, 60, 300, 900, 3600];

export const Pin = v.pipe(v.string(), v.digits(), v.minLength(PIN_LENGTH.least), v.maxLength(PIN_LENGTH.most));

export const LOCK_SETTINGS = {
    lockEnabled: v.boolean(),
    lockTimeoutSec: v.picklist(LOCK_TIMEOUTS_SEC),
    lockUsesSensor: v.boolean(),
};
