import * as v from 'valibot';
import { originOf } from '../../address/url';
import { SettingsSchema } from '../../settings';
import { isLive, type Rules, visitEach } from '../records';
import { isSharedSetting } from '../settingReach';
import { PageUrl, STAMPED, Whole } from './fields';

export function settingId(key: string): string {
    return `setting:${key}`;
}

/** A list or an allowed site has no id or time on the device. Its id is made from its address. */
export function isMadeFromAddress(id: string): boolean {
    return /^(list|allowedSite):/.test(id);
}

const Setting = v.pipe(
    v.object({ ...STAMPED, kind: v.literal('setting'), key: v.string(), value: v.unknown() }),
    v.check(
        ({ id, key, value }) =>
            id === settingId(key) && isSharedSetting(key) && v.is(SettingsSchema.entries[key], value),
    ),
);

const Rule = v.object({
    ...STAMPED,
    kind: v.literal('rule'),
    text: v.pipe(v.string(), v.excludes('\n'), v.excludes('\r')),
    position: Whole,
});

/** Only a list that is not as a new install has it gets a record, so a new device's defaults overrule nothing. */
const List = v.object({
    ...STAMPED,
    kind: v.literal('list'),
    /** Empty for the starter list. */
    sourceUrl: v.union([PageUrl, v.literal('')]),
    state: v.picklist(['on', 'off', 'absent']),
});

const AllowedSite = v.object({
    ...STAMPED,
    kind: v.literal('allowedSite'),
    origin: v.pipe(
        PageUrl,
        v.check(origin => originOf(origin) === origin),
    ),
});

export type SettingRecord = v.InferOutput<typeof Setting>;
export type RuleRecord = v.InferOutput<typeof Rule>;
export type ListRecord = v.InferOutput<typeof List>;
export type SettingsRecord = SettingRecord | RuleRecord | ListRecord | v.InferOutput<typeof AllowedSite>;

function markOf(record: SettingsRecord): number | string {
    switch (record.kind) {
        case 'setting':
            return record.updatedAt;
        case 'rule':
            return `${record.updatedAt} at ${record.position}`;
        case 'list':
            return record.state;
        case 'allowedSite':
            return 'allowed';
    }
}

export const SETTINGS_RULES: Rules<SettingsRecord> = {
    schema: v.union([Setting, Rule, List, AllowedSite]),
    identityOf: record => (record.kind === 'rule' ? `rule ${record.text}` : record.id),
    markOf,
    // Anyone could try addresses until one gave the id, so these leave no tombstone. Their absence says as much.
    repair: records =>
        visitEach(records.values(), each => !isLive(each) && isMadeFromAddress(each.id) && records.delete(each.id)),
};
