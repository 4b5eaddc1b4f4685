import { draftOf, isActive } from '../../src/core/userscripts/script';
import { InstalledScripts } from '../../src/runtime/userscripts/installed';
import { ScriptValues, StoreFullError } from '../../src/runtime/userscripts/values';
import { openStorage } from '../support/openStorage';
import { script } from '../support/userscript';

const sourceOf = (name, version) => script(name, ['match *://a.org/*', `version ${version}`]);

async function setUp() {
    const { storage, database } = await openStorage();
    const installed = new InstalledScripts(storage.userscripts, { clock: { now: () => 1000 } });
    await installed.install(draftOf(sourceOf('A', 1), null));
    return { storage, database, installed, values: new ScriptValues(storage.scriptData), id: installed.value[0].id };
}

test('code from another device runs only once it is confirmed here, and confirming is no change to sync', async () => {
    const { storage, installed, id } = await setUp();
    const shared = { id, installUrl: null, enabled: true, updatedAt: 5 };
    await installed.receive({ ...shared, source: sourceOf('A', 1) });
    expect(isActive(installed.find(id))).toBe(true);

    await installed.receive({ ...shared, source: sourceOf('A', 2) });
    await installed.receive({ ...shared, source: sourceOf('A', 3), confirmed: true });
    await installed.receive({ ...shared, source: sourceOf('A', 3), confirmed: true });
    await installed.receive({ ...shared, id: 'new', source: sourceOf('B', 1) });
    expect((await storage.userscripts.load()).map(isActive)).toEqual([false, false]);

    await installed.install({ ...draftOf(sourceOf('A', 3), null), scriptId: id });
    expect(installed.find(id)).toMatchObject({ confirmed: true, updatedAt: 5, previousVersion: '1' });
    expect(await storage.userscripts.load()).toEqual(installed.value);
});

test('a deleted script leaves only its id and a time', async () => {
    const { database, installed, values, id } = await setUp();
    await installed.install(draftOf(sourceOf('A', 2), 'https://a.org/a.user.js'));
    await values.change(id, false, [['key', '1']]);
    await installed.remove(id);

    expect(await database.query('SELECT * FROM userscripts')).toMatchObject([
        { id, deleted: 1, updatedAt: 1000, source: null, installUrl: null },
    ]);
    expect(await database.query('SELECT scriptId FROM scriptValues UNION SELECT scriptId FROM scriptVersions')).toEqual(
        [],
    );
});

test('an edit cannot take the name of another script', async () => {
    const { installed, id } = await setUp();
    await installed.install(draftOf(sourceOf('B', 1), null));
    await expect(installed.install({ ...draftOf(sourceOf('B', 2), null), scriptId: id })).rejects.toMatchObject({
        reason: 'nameTaken',
    });
});

test('values written in incognito reach neither the disk nor normal tabs, and end with it', async () => {
    const { storage, values, id } = await setUp();
    await values.change(id, false, [['a', '1']]);
    await values.change(id, true, [['b', '2']]);
    expect([...values.of(id, true).entries.keys()]).toEqual(['a', 'b']);
    expect([...values.of(id, false).entries.keys()]).toEqual(['a']);
    expect(await storage.scriptData.loadValues()).toEqual([{ scriptId: id, key: 'a', value: '1' }]);

    values.forgetIncognito();
    expect([...values.of(id, true).entries.keys()]).toEqual(['a']);
});

test('a write past the limit is refused whole', async () => {
    const { values, id } = await setUp();
    await expect(
        values.change(id, false, [
            ['a', '1'],
            ['b', '1'.repeat(10_000_000)],
        ]),
    ).rejects.toThrow(StoreFullError);
    expect(values.of(id, false).size).toBe(0);
});
