import { isActive } from '../../src/core/userscripts/script';
import { ALL, entry } from '../library/support';
import { createWorld, DAY, sync } from './world';

// Jest puts Node's ArrayBuffer in place of the one that typed arrays have here, so a list's bytes would not be one.
global.ArrayBuffer = new Uint32Array().buffer.constructor;

describe('history', () => {
    test('it is off at first, and a page visited on two phones becomes one entry', async () => {
        const { openPhone, connected, fileOf } = createWorld();
        const a = await openPhone();
        await a.visit('tides');
        await a.visit('tides');
        await a.sync.connect();
        await sync(a);
        expect(fileOf('history')).toBeUndefined();

        const b = await connected();
        await b.visit('tides');
        await sync(b, await a.connect(), b);
        expect(await a.storage.history.all()).toMatchObject([{ visitCount: 2 }]);
        expect(await b.storage.history.search('tid', ALL)).toEqual(await a.storage.history.all());
    });

    test('cleared on all devices, it also goes from one that had not yet sent it', async () => {
        const { connected, fileOf, pass } = createWorld();
        const [a, b] = [await connected(), await connected({ clockError: -DAY })];
        await a.visit('old');
        const since = pass(2 * DAY);
        const many = Array.from({ length: 700 }, (_, i) => entry(`https://secret.org/${i}`, 'secret', since + i));
        await a.storage.history.put(many);
        pass(2 * DAY);
        await sync(a, b);
        await b.visit('unsent');
        await a.storage.history.clear({ since }, a.later(), 'everywhere');
        await b.visit('after');
        await sync(a);
        expect(fileOf('history').content).not.toMatch(/secret/);

        pass(60 * DAY);
        await sync(b, a);
        expect([await a.visited(), await b.visited()]).toEqual(Array(2).fill(['after', 'old']));
        await b.database.query("INSERT INTO historySearch (historySearch, rank) VALUES ('integrity-check', 1)");
    });

    test('a site is cleared on all devices without being named', async () => {
        const { connected, fileOf } = createWorld();
        const [a, b] = [await connected(), await connected()];
        await a.visit('secret');
        await a.visit('plain');
        await sync(a, b);
        await b.storage.history.clear({ site: 'secret.org' }, b.later(), 'everywhere');
        await sync(b, a);
        expect(await a.visited()).toEqual(['plain']);
        expect(fileOf('history').content).not.toMatch(/secret/);
    });

    test.each([{}, { site: 'secret.org' }])(
        'cleared of %j on one device, it stays on the other and never returns',
        async scope => {
            const { connected, drive, pass } = createWorld();
            const [a, b] = [await connected(), await connected()];
            await a.visit('secret');
            await sync(a, b);
            const backup = await a.sync.backup.read(await a.sync.backup.write(['history']));
            await a.storage.history.clear(scope, a.later());
            await sync(a, b);
            pass(60 * DAY);
            drive.files.clear();
            await b.visit('later');
            await sync(b, a);
            await a.sync.backup.merge(backup, ['history']);
            expect([await a.visited(), await b.visited()]).toEqual([['later'], ['later', 'secret']]);
        },
    );
});

describe('settings', () => {
    const DEFAULT_LIST = { name: 'Demo', sourceUrl: 'http://lists.localhost/demo.txt', enabled: true };
    const listsOf = phone => phone.lists.all.value.map(({ sourceUrl, enabled }) => `${sourceUrl} ${enabled}`);
    const rulesOf = phone => phone.customRules.value.rules.map(({ text }) => text);

    test('they merge key by key, and what belongs to the device stays on it', async () => {
        const { connected, drive, fileOf, pass } = createWorld();
        const [a, b] = [await connected(), await connected()];
        await a.settings.change({ theme: 'dark', accent: 'rose', downloadFolder: { uri: 'private', name: 'private' } });
        await a.sites.change('https://shop.org', false, { adblock: false, camera: 'allow' });
        await a.sites.change('https://private.org', false, { location: 'allow', desktop: true });
        await a.sites.change('https://private.example', true, { adblock: false });
        pass();
        await b.settings.change({ accent: 'blue', textZoom: 125 });
        await b.sites.change('https://shop.org', false, { microphone: 'block' });
        await sync(b, a, b);

        expect(a.settings.value).toMatchObject({ theme: 'dark', accent: 'blue', textZoom: 125 });
        expect(b.settings.value).toEqual({ ...a.settings.value, downloadFolder: null });
        expect(b.sites.value.saved).toEqual({ 'https://shop.org': { adblock: false, microphone: 'block' } });
        expect(JSON.stringify([...drive.files])).not.toMatch(/private|camera|microphone|syncCategories/);

        pass();
        await b.sites.change('https://shop.org', false, { adblock: true });
        await sync(b, a);
        expect(a.sites.value.saved['https://shop.org']).toEqual({ camera: 'allow' });
        expect(fileOf('settings').content).not.toMatch(/allowedSite/);
    });

    test('a key that is unknown, unfit or not shared is not taken from the file, and not dropped from it', async () => {
        const { connected, drive, fileOf, recordsOf, pass } = createWorld();
        const phone = await connected();
        const values = {
            future: 1,
            accent: 'gold',
            syncCategories: [],
            constructor: 1,
            downloadFolder: { uri: '/', name: '' },
        };
        const settings = Object.entries(values).map(([key, value]) => ({
            id: `setting:${key}`,
            updatedAt: pass(),
            kind: 'setting',
            key,
            value,
        }));
        drive.write(fileOf('settings'), JSON.stringify({ format: 'winnow-sync', version: 1, settings }));
        await phone.settings.change({ theme: 'dark' });
        const before = phone.settings.value;
        await sync(phone);
        await phone.settings.load();
        expect(phone.settings.value).toEqual(before);
        expect(recordsOf('settings')).toEqual([...settings, expect.objectContaining({ key: 'theme' })]);
    });

    test('custom rules keep their order, and one written on both phones becomes one', async () => {
        const { connected, pass } = createWorld();
        const [a, b] = [await connected(), await connected()];
        await a.customRules.append('##.both', '##.gone', '##.last');
        await b.customRules.append('##.both');
        await sync(a, b);
        pass();
        await b.customRules.remove('##.gone');
        pass();
        await a.customRules.replace('! Mine\n##.both\n##.gone\n##.last', a.customRules.value.rules);
        await sync(a, b, a);
        expect([rulesOf(a), rulesOf(b)]).toEqual(Array(2).fill(['! Mine', '##.both', '##.last']));
        expect(b.customRules.value.ruleCount).toBe(2);
    });

    test('a rule that can run code arrives as a comment, and switching it on leaves it on for both', async () => {
        const { connected, pass } = createWorld();
        const [a, b] = [await connected(), await connected()];
        const rule = 'bank.org##+js(trusted-replace-node-text, script, old, new)';
        await a.customRules.append(rule);
        await sync(a, b, a);
        expect([rulesOf(a), b.customRules.value.ruleCount]).toEqual([[rule], 0]);
        expect(rulesOf(b)[0]).toMatch(/^! From another device.*old, new\)$/);

        pass();
        await b.customRules.replace(rule, b.customRules.value.rules);
        await sync(b, a, b);
        expect([rulesOf(a), rulesOf(b)]).toEqual([[rule], [rule]]);
    });

    test('subscriptions follow, and the defaults of a new phone undo none of them', async () => {
        const { connected, sites, pass } = createWorld();
        const extra = 'http://extra.localhost/list.txt';
        sites.add('extra', site => site.get('/list.txt', c => c.text('||ads.example^')));
        const a = await connected({ lists: [DEFAULT_LIST] });
        await a.lists.remove(a.lists.all.value[0].id);
        await a.lists.setEnabled('starter', false);
        await a.lists.subscribe(extra);
        await sync(a);
        pass(90 * DAY);
        const b = await connected({ lists: [DEFAULT_LIST] });
        await sync(a);
        expect([listsOf(a), listsOf(b)]).toEqual(Array(2).fill([' false', `${extra} true`]));
        await new Promise(resolve => (b.lists.active.value.length > 0 ? resolve() : b.lists.active.watch(resolve)));

        await b.lists.remove(b.lists.all.value[1].id);
        await b.lists.setEnabled('starter', true);
        await sync(b, a);
        expect(listsOf(a)).toEqual([' true']);
    });
});

describe('userscripts', () => {
    const scriptsOf = phone => phone.userscripts.installed.value;

    test('one that arrives waits to be confirmed; one installed on both keeps running, with its values', async () => {
        const { connected, fileOf } = createWorld();
        const [a, b] = [await connected(), await connected()];
        await a.install('Both');
        await a.install('New');
        await b.install('Both');
        await b.database.query("INSERT INTO scriptValues VALUES (?, 'token', '\"private\"')", [scriptsOf(b)[0].id]);
        await sync(a, b, a);

        expect(scriptsOf(b).map(({ id }) => id)).toEqual(scriptsOf(a).map(({ id }) => id));
        expect([scriptsOf(a).map(isActive), scriptsOf(b).map(isActive)]).toEqual([
            [true, true],
            [true, false],
        ]);
        expect(await b.database.query('SELECT scriptId FROM scriptValues')).toEqual([{ scriptId: scriptsOf(a)[0].id }]);
        expect(fileOf('userscripts').content).not.toMatch(/private|confirmed/);

        await b.userscripts.installed.remove(scriptsOf(b)[1].id);
        await sync(b, a);
        expect(scriptsOf(a)).toHaveLength(1);
    });

    test.each([0, 1])(
        'the loser of two edits is kept as a copy, switched off, when phone %d syncs first',
        async first => {
            const { connected } = createWorld();
            const phones = [await connected(), await connected()];
            await phones[0].install('Tidy');
            await sync(...phones);
            await phones[0].install('Tidy', 'alone()');
            await sync(...phones);
            await phones[0].install('Tidy', 'earlier()');
            await phones[1].install('Tidy', 'later()');
            await sync(phones[first], phones[1 - first], phones[first]);
            for (const phone of phones) {
                expect(scriptsOf(phone)).toMatchObject([
                    {
                        header: { name: 'Tidy' },
                        source: expect.stringContaining('later()'),
                        confirmed: phone === phones[1],
                    },
                    {
                        header: { name: expect.stringMatching(/^Tidy \(/) },
                        source: expect.stringContaining('earlier()'),
                        enabled: false,
                    },
                ]);
            }
        },
    );
});
