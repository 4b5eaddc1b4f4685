import type { CustomRule } from '../blocker/customRules';
import { compileList } from '../filters/compileList';
import type { Work } from '../work';
import type { Arrival } from './records';
import type { SettingsRecord } from './rules/settings';

/** It is stored with the rule and has to be recognised later, so it does not follow the app's language. */
const DISARMED = '! From another device. To switch it on, delete up to here: ';

/** A rule that needs trust can put code into a page, as a script can. So a new one arrives as a comment. */
export function* disarm(arrivals: Arrival<SettingsRecord>[], own: CustomRule[]): Work<Arrival<SettingsRecord>[]> {
    const ownTexts = new Set(own.map(rule => rule.text));
    const safe: Arrival<SettingsRecord>[] = [];
    for (const { before, after } of arrivals) {
        const isNewRule = after.kind === 'rule' && !ownTexts.has(after.text);
        // Each is judged alone, or an `!#if` before it could hide it.
        const isRisky = isNewRule && (yield* compileList(after.text)).skipped[0]?.problem === 'untrusted';
        safe.push({ before, after: isRisky ? { ...after, text: DISARMED + after.text } : after });
    }
    return safe;
}

/** A record as it was sent, so that disarming a rule is no change to send back. */
export function asWritten(record: SettingsRecord): SettingsRecord {
    const isDisarmed = record.kind === 'rule' && record.text.startsWith(DISARMED);
    return isDisarmed ? { ...record, text: record.text.slice(DISARMED.length) } : record;
}
