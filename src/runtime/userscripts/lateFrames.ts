import { originOf } from '../../core/address/url';
import { addressTest } from '../../core/userscripts/hosts';
import { isInScope } from '../../core/userscripts/patterns';
import { isActive } from '../../core/userscripts/script';
import type { Web } from '../pages';
import type { Sender } from '../pages/bridge';
import type { LivePage, Visit } from '../pages/livePage';
import type { Injection } from './injection';
import type { InstalledScripts } from './installed';
import { Address, type Runs } from './runs';

const REPORTS_PER_VISIT = 64;

/**
 * A document can start before its scripts are registered. Code cannot be sent after it without `eval`, so the
 * document is told to load once more, unless that would send a form twice.
 */
export function reloadLateFrames(web: Web, installed: InstalledScripts, injection: Injection, runs: Runs): void {
    const reported = new WeakMap<Visit, Set<string>>();
    const lastMethods = new WeakMap<LivePage, string>();
    const reloadedUrls = new WeakMap<LivePage, string | null>();

    function lacksAScript(url: string, { page, isMainFrame }: Sender): boolean {
        const fits = addressTest(url);
        const started = runs
            .of(page)
            .filter(run => !run.hasEnded && run.url === url && run.sender.isMainFrame === isMainFrame);
        return installed.value
            .filter(script => isActive(script) && !started.some(run => run.script.id === script.id))
            .some(script => isInScope(script.header.scope, fits, isMainFrame));
    }

    function shouldReload(url: string, sender: Sender): boolean {
        const { page, visit, isMainFrame } = sender;
        const urls = reported.get(visit) ?? new Set();
        if (urls.has(url) || urls.size >= REPORTS_PER_VISIT || originOf(url) !== sender.origin) {
            return false;
        }
        reported.set(visit, urls.add(url));
        const isLacking = lacksAScript(url, sender);
        if (!isMainFrame) {
            return isLacking;
        }
        const wasTried = reloadedUrls.get(page) === url;
        reloadedUrls.set(page, isLacking ? url : null);
        return isLacking && !wasTried && lastMethods.get(page) === 'GET';
    }

    web.navigator.events.on('admitted', ({ page, method }) => lastMethods.set(page, method));
    web.bridge.handle('scripts.missed', Address, async (url, sender) => {
        if (!shouldReload(url, sender)) {
            return false;
        }
        injection.expect(sender.visit, url);
        await web.setup.apply(sender.page);
        return true;
    });
}
