import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { destinationOf } from '../../core/address/input';
import { keptUrl, URL_LIMIT } from '../../core/library/page';
import { rankSuggestions, type Suggestion, SUGGESTION_LIMIT } from '../../core/library/suggestions';
import { hasWords, queryWords, termsOf } from '../../core/library/terms';
import type { Tab } from '../../core/tabs/tab';
import { notice } from '../notice/slice';
import { openUrl } from '../pages/thunks';
import { selectActiveTab, selectTabs } from '../tabs/selectors';
import { activateTab } from '../tabs/thunks';
import type { Thunk } from '../types';

/** Only so many of each source's matches are ranked, so a long history costs no more than a short one. */
const CANDIDATES = { offset: 0, limit: 30 };

const searchable = weakMapMemoize((tab: Tab) => {
    const page = { id: tab.id, title: tab.title, url: keptUrl(tab.url) ?? '' };
    return page.url === '' ? [] : [{ ...page, terms: termsOf(page) }];
});

/** Normal and incognito tabs are never offered to each other. */
const selectOtherTabs = createSelector([selectTabs, selectActiveTab], (tabs, active) =>
    tabs.filter(tab => tab !== active && tab.incognito === active?.incognito).flatMap(tab => searchable(tab)),
);

/** What the device knows that fits the typed text. Nothing that is typed leaves it. */
export function suggest(query: string): Thunk<Promise<Suggestion[]>> {
    return async (_, getState, { storage, services }) => {
        const words = queryWords(query);
        if (words.length === 0) {
            return [];
        }
        const [recent, favourites, bookmarks] = await Promise.all([
            storage.history.search(query, CANDIDATES),
            storage.history.searchFavourites(query, SUGGESTION_LIMIT),
            storage.bookmarks.search(query, CANDIDATES),
        ]);
        const history = [...recent, ...favourites.filter(({ id }) => !recent.some(entry => entry.id === id))];
        const tabs = selectOtherTabs(getState()).filter(tab => hasWords(tab.terms, words));
        return rankSuggestions(query, { history, bookmarks, tabs }, services.clock.now());
    };
}

/** What is offered before anything is typed. An incognito tab is offered nothing. */
export function suggestRecent(): Thunk<Promise<Suggestion[]>> {
    return async (_, getState, { storage }) => {
        const tab = selectActiveTab(getState());
        const entries = tab?.incognito ? [] : await storage.history.list({ offset: 0, limit: SUGGESTION_LIMIT });
        return entries.flatMap(({ url, title }) => (url === tab?.url ? [] : [{ source: 'history', url, title }]));
    };
}

export function takeSuggestion(suggestion: Suggestion): Thunk<unknown> {
    return suggestion.source === 'tab' ? activateTab(suggestion.tabId) : openUrl(suggestion.url);
}

export function pasteAndGo(): Thunk<Promise<void>> {
    return async (dispatch, getState, { services, t }) => {
        const text = (await services.sharing.paste()).trim();
        if (text === '' || text.length > URL_LIMIT) {
            dispatch(
                notice.actions.shown({ text: t(text === '' ? 'address.nothingCopied' : 'address.tooMuchCopied') }),
            );
        } else {
            await dispatch(openUrl(destinationOf(text, getState().settings.searchTemplate)));
        }
    };
}
