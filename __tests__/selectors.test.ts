import { selectActiveSite } from '../src/store/settings/selectors';

test('the site selector keeps no address but the last', () => {
    const sites = { saved: {}, incognito: {} };
    const siteAt = url => selectActiveSite.memoizedResultFunc(sites, url, false);
    const first = siteAt('https://a.example/');
    expect(siteAt('https://a.example/')).toBe(first);
    siteAt('https://b.example/');
    expect(siteAt('https://a.example/')).not.toBe(first);
});
