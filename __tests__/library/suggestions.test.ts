import { rankSuggestions } from '../../src/core/library/suggestions';
import { bookmark, entry } from './support';

const NOW = 1_800_000_000_000;
const NONE = { history: [], bookmarks: [], tabs: [] };

test('the site whose address is being typed comes first, its front page ahead of its articles', () => {
    const history = [
        entry('https://blog.org/tides', 'Tides', NOW, 20),
        entry('https://www.tides.org/january', 'January', NOW, 2),
        entry('https://www.tides.org/', 'Tables', 0),
    ];
    expect(rankSuggestions('Tid', { ...NONE, history }, NOW).map(({ title }) => title)).toEqual([
        'Tables',
        'January',
        'Tides',
    ]);
});

test('a page that is in the history, bookmarked and open is offered once, as its tab', () => {
    const url = 'https://a.org/';
    const matches = {
        history: [entry(url)],
        bookmarks: [bookmark('b', null, url)],
        tabs: [{ id: 't', url, title: 'A' }],
    };
    expect(rankSuggestions('a', matches, NOW)).toEqual([{ source: 'tab', tabId: 't', url, title: 'A' }]);
});
