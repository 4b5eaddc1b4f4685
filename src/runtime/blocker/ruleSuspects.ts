import { sitesOf } from '../../core/blocker/quickRules';
import { exceptionTo } from '../../core/filters/network/exceptionTo';
import type { LivePage } from '../pages/livePage';
import type { Blocker } from './blocker';
import type { CustomRules } from './customRules';
import type { Reports } from './reports';
import type { SuspectSource } from './troubleshooter';

interface Parts {
    blocker: Blocker;
    customRules: CustomRules;
    reports: Reports;
}

/** The filter rules that fired on a page, as suspects for breaking it. */
export function ruleSuspects({ blocker, customRules, reports }: Parts): SuspectSource {
    async function exceptionsByRule(page: LivePage): Promise<Map<string, Set<string>>> {
        const byRule = new Map<string, Set<string>>();
        const note = (rule: string, exception: string | null): unknown =>
            exception && byRule.set(rule, new Set(byRule.get(rule)).add(exception));
        for (const { verdict, requests } of reports.of(page.current).groups()) {
            const sites = sitesOf(requests);
            if (verdict?.blocked && sites !== '') {
                note(verdict.rule, exceptionTo(verdict.rule, sites));
            }
        }
        return byRule;
    }

    return {
        find: async page =>
            Array.from(await exceptionsByRule(page), ([rule, exceptions]) => ({
                id: rule,
                remedy: Array.from(exceptions).join('\n'),
                excuse: () => customRules.append(...exceptions),
            })),
        suspend: (page, rules) => blocker.leaveOut(page, rules),
    };
}
