import * as v from 'valibot';

export const MOST_CONNECTIONS = 16;
export const HIGHEST_BATTERY_LIMIT = 50;
/** So that a level which wavers around the limit does not start and stop downloads. */
export const BATTERY_MARGIN = 5;

function Between(least: number, most: number): v.GenericSchema<number> {
    return v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));
}

export const DOWNLOAD_SETTINGS = {
    /** Null is the phone's own Downloads. It means nothing on another device. */
    downloadFolder: v.nullable(v.object({ uri: v.string(), name: v.string() })),
    downloadConnections: Between(1, MOST_CONNECTIONS),
    wifiOnly: v.boolean(),
    /** At 0, the battery never pauses a download. */
    lowBatteryPct: Between(0, HIGHEST_BATTERY_LIMIT),
};

export function isBatteryLow(
    { percent, isPluggedIn }: { percent: number | null; isPluggedIn: boolean },
    limit: number,
    wasLow: boolean,
): boolean {
    if (isPluggedIn || percent === null || limit === 0) {
        return false;
    }
    return wasLow ? percent < limit + BATTERY_MARGIN : percent <= limit;
}
