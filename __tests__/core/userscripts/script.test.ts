import { createHash } from 'node:crypto';
import { runInNewContext } from 'node:vm';
import { changesBetween } from '../../../src/core/userscripts/changes';
import { hasClaimedHashes } from '../../../src/core/userscripts/integrity';
import { packageCode } from '../../../src/core/userscripts/packaging';
import { addedReach } from '../../../src/core/userscripts/reach';
import { draftOf, NO_ASSETS, updateUrlsOf } from '../../../src/core/userscripts/script';
import { isNewer } from '../../../src/core/userscripts/version';
import { wantsIsolation } from '../../../src/core/userscripts/world';
import { finish } from '../../../src/core/work';
import { script } from '../../support/userscript';

const draft = (lines, body = '') =>
    draftOf(script('A', ['match *://a.org/*', ...lines], body), 'https://host.org/a.user.js');

test.each([
    ['1.10', '1.9'],
    ['1.0.1', '1'],
    ['1.0', '1.0-beta'],
    ['1.0-beta.10', '1.0-beta.9'],
    ['v2', 'ver 1.9'],
    ['2024-10-01', '2024-06-08'],
    ['0.21b', '0.21a'],
])('version %s is newer than %s', (newer, older) => {
    expect([isNewer(newer, older), isNewer(older, newer)]).toEqual([true, false]);
});

test.each([
    ['1.0', '1'],
    ['16.04', '16.4'],
])('version %s is the same as %s', (a, b) => {
    expect([isNewer(a, b), isNewer(b, a)]).toEqual([false, false]);
});

test('updates are asked of @updateURL, then @downloadURL, then the address of the install', () => {
    const installUrl = 'https://host.org/a.user.js';
    expect(updateUrlsOf(draft(['version 1']))).toEqual({ check: installUrl, download: installUrl });
    expect(updateUrlsOf(draft(['version 1', 'updateURL a.meta.js', 'downloadURL /b.js']))).toEqual({
        check: 'https://host.org/a.meta.js',
        download: 'https://host.org/b.js',
    });
    expect(updateUrlsOf(draft([]))).toBeNull();
    expect(updateUrlsOf(draft(['version 1', 'downloadURL none']))).toBeNull();
});

test('an update is shown as what it newly asks for, and its changed lines in their context', () => {
    const before = draft(['grant GM_getValue']);
    const after = draft(['grant GM.getValue', 'grant GM_cookie', 'connect b.org', 'require //cdn.org/x.js']);
    expect(addedReach(before, after)).toEqual({
        sites: [],
        grants: ['cookie'],
        hosts: ['b.org'],
        suppliers: ['cdn.org'],
    });
    expect(addedReach(after, before)).toBeNull();

    const changes = changesBetween('1\r\n2\r\n3\r\n4\r\n5', '1\n2\n3\nfour\n5').map(
        ({ kind, text }) => `${kind} ${text}`,
    );
    expect(changes).toEqual(['gap ', 'same 2', 'same 3', 'removed 4', 'added four', 'same 5']);
    expect(changesBetween('a', 'a')).toEqual([]);
});

test.each(['md5', 'sha1', 'sha256', 'sha384', 'sha512'])('a file is checked against its %s', name => {
    const digest = encoding => createHash(name).update('library').digest(encoding);
    const check = fragment => finish(hasClaimedHashes(`a.js#${fragment}`, [Buffer.from('lib'), Buffer.from('rary')]));
    expect(check(`${name}=${digest('hex').toUpperCase()}`)).toBe(true);
    expect(check(`other=1,${name}-${digest('base64')}`)).toBe(true);
    expect(check(`${name}=${digest('hex')};md5=00`)).toBe(false);
});

test('code that closes its own wrapper does not get to run outside it', () => {
    const escaping = draft([], '})();}; }); escaped(); (function () { (async function () { (async () => {');
    const escaped = jest.fn();
    expect(() =>
        runInNewContext(packageCode({ ...escaping, assets: NO_ASSETS }, 1, false, '3c9a'), { escaped }),
    ).toThrow(/Unexpected/);
    expect(escaped).not.toHaveBeenCalled();
});

test.each([
    [true, ['grant GM_setValue'], 'document.title'],
    [true, ['grant GM_setValue'], 'const $ = query; $("a")'],
    [true, ['grant GM_setValue', 'require jquery.js'], '$("a")'],
    [true, ['grant none', 'inject-into content'], ''],
    [false, ['grant GM_setValue'], '$("a")'],
    [false, ['grant GM_setValue'], 'unsafeWindow.player'],
    [false, ['grant GM_setValue'], '/* global player */'],
    [false, ['grant GM_setValue'], 'XMLHttpRequest.prototype.open = spy'],
    [false, ['grant GM_setValue', 'inject-into page'], ''],
    [false, ['grant GM_addStyle'], ''],
])('isolation is %s for a script with %j and the code %j', (isIsolated, header, body) => {
    expect(wantsIsolation({ ...draft(header, body), assets: NO_ASSETS })).toBe(isIsolated);
});
