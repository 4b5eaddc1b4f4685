import { BLANK_URL } from '../../core/address/url';
import { selectTabsOfKind } from '../tabs/selectors';
import { tabs } from '../tabs/slice';
import type { Wiring } from '../types';

export function wireDiagnostics({ runtime, getState, listen }: Wiring): void {
    const { diagnostics, settings, web } = runtime;

    // The first change is the loading of the settings, before which the user's choice is not known.
    const stop = settings.watch(() => {
        stop();
        // An error does not say which tab caused it, so one incognito tab pauses everything.
        diagnostics.gatherWhile(() => settings.value.statsEnabled && selectTabsOfKind(getState(), true).length === 0);
        diagnostics.count('launches');
    });

    listen({ actionCreator: tabs.actions.added, effect: () => diagnostics.count('tabsOpened') });
    web.pages.events.on('committed', page => page.current.url !== BLANK_URL && diagnostics.count('pagesLoaded'));
    web.navigator.events.on('failed', () => diagnostics.count('pagesFailed'));
    web.port.on('rendererGone', () => diagnostics.count('pagesCrashed'));
}
