import { sitesOf } from '../../core/blocker/quickRules';
import { cosmeticException } from '../../core/filters/cosmetic/rule';
import { exceptionTo } from '../../core/filters/network/exceptionTo';
import type { LivePage } from '../pages/livePage';
import type { Blocker } from './blocker';
import type { Cosmetics } from './cosmetics';
import type { CustomRules } from './customRules';
import type { Reports } from './reports';
import type { SuspectSource } from './troubleshooter';

interface Parts {
    blocker: Blocker;
    cosmetics: Cosmetics;
    customRules: CustomRules;
    reports: Reports;
}

/** The filter rules that fired on a page, as suspects for breaking it. */
export function ruleSuspects({ blocker, cosmetics, customRules, reports }: Parts): SuspectSource {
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
        for (const { rule, host } of await cosmetics.firedOn(page.tabId)) {
            // A sandboxed frame has no host, and an exception without one would hold on every site.
            note(rule, host && cosmeticException(rule, host));
        }
        return byRule;
    }

    return {
        find: async page =>
            Array.from(await exceptionsByRule(page), ([rule, exceptions]) => ({
                id: rule,
                remedy: Array.from(exceptions).join('\n'),
                excuse: () => customRules.append(...exceptions).then(() => blocker.settled()),
            })),
        suspend: (page, rules) => blocker.leaveOut(page, rules),
    };
}
