import { createWorld, DAY, sync } from './world';

async function twoPhones(...titles) {
    const world = createWorld();
    const [a, b] = [await world.connected(), await world.connected()];
    for (const title of titles) {
        await a.add(title);
    }
    await sync(a, b);
    return { ...world, a, b };
}

async function expectTrees(phones, tree) {
    for (const phone of phones) {
        expect(await phone.tree()).toEqual(tree);
    }
}

test('a deletion leaves only an id and a time, which go after 30 days', async () => {
    const { a, b, pass, recordsOf } = await twoPhones('tides');
    await b.remove('tides');
    await sync(b, a);
    await expectTrees([a, b], []);
    expect(recordsOf('bookmarks')).toEqual([{ id: expect.any(String), updatedAt: pass(0), deleted: true }]);

    pass(31 * DAY);
    await a.add('ferry');
    await sync(a);
    expect(recordsOf('bookmarks')).toMatchObject([{ title: 'ferry' }]);
    expect(await a.database.query('SELECT * FROM tombstones')).toEqual([]);
});

test('a phone that never connects purges its tombstones too', async () => {
    const { openPhone, pass, requestsDuring } = createWorld();
    const phone = await openPhone();
    await phone.add('tides');
    await phone.remove('tides');
    await phone.visit('ferry');
    await phone.storage.history.clear({}, phone.later());
    await phone.customRules.append('##.ad');
    await phone.customRules.remove('##.ad');
    await phone.install('Tidy');
    await phone.userscripts.installed.remove(phone.userscripts.installed.value[0].id);
    const left = () =>
        phone.database.query(
            'SELECT id FROM tombstones UNION SELECT id FROM customRules UNION SELECT id FROM userscripts',
        );

    pass(29 * DAY);
    await sync(phone);
    expect(await left()).toHaveLength(4);
    pass(2 * DAY);
    expect(await requestsDuring(() => sync(phone))).toEqual([]);
    expect(await left()).toEqual([]);
});

test('the same folders made on two phones become one, but two made on one phone stay two', async () => {
    const { a, b } = await twoPhones();
    for (const phone of [a, b]) {
        await phone.add('Trips');
        await phone.add('Isles', 'Trips');
        await phone.add('ferry', 'Isles');
    }
    await b.add('tides', 'Isles');
    await b.add('twice');
    await b.add('twice');
    await sync(a, b, a);
    await expectTrees([a, b], ['Trips/', '  Isles/', '    ferry', '    tides', 'twice', 'twice']);
    expect(await a.storage.bookmarks.all()).toEqual(await b.storage.bookmarks.all());
});

test('an orphan goes to the root, and so does the first folder to be moved into a cycle', async () => {
    const { a, b } = await twoPhones('Gone', 'North', 'South');
    await a.remove('Gone');
    await b.add('orphan', 'Gone');
    await a.move('North', 'South');
    await b.move('South', 'North');
    await sync(a, b, a);
    await expectTrees([a, b], ['orphan', 'North/', '  South/']);
});

test('a phone that was away for months revives nothing, and loses no edit or deletion of its own', async () => {
    const { a, b: away, pass } = await twoPhones('stale', 'edited', 'unwanted');
    await away.rename('edited', 'kept');
    await away.remove('unwanted');
    await a.remove('stale');
    await a.remove('edited');
    await sync(a);
    pass(90 * DAY);
    await a.add('new');
    await sync(a, away, a);
    await expectTrees([a, away], ['kept', 'new']);
});

test('nor does it revive what it had sent just before, without hearing that it had arrived', async () => {
    const { a, b: away, pass } = await twoPhones();
    const { intercept } = away.outside;
    away.outside.intercept = ({ method }, send) => send().then(head => (method === 'PUT' ? Promise.reject() : head));
    await away.add('stale');
    await away.sync.syncNow();
    expect(away.status().problem).toBe('unreachable');
    away.outside.intercept = intercept;
    await sync(a);
    await a.remove('stale');
    await sync(a);
    pass(90 * DAY);
    await sync(away, a);
    await expectTrees([a, away], []);
});

test.each([365 * DAY, -365 * DAY])('the later edit wins although one clock is off by %d ms', async clockError => {
    const { a, connected } = await twoPhones('one', 'two');
    const wrong = await connected({ clockError });
    await wrong.rename('one', 'early');
    await a.rename('one', 'right');
    await a.rename('two', 'early');
    await wrong.rename('two', 'also');
    await sync(wrong, a, wrong);
    await expectTrees([a, wrong], ['right', 'also']);
});

test('an edit dated next year by a clock since put right does not outrank later ones', async () => {
    const { a, b } = await twoPhones('one');
    b.outside.clockError = 365 * DAY;
    await b.rename('one', 'early');
    b.outside.clockError = 0;
    await sync(b);
    await a.rename('one', 'late');
    await sync(a, b);
    await expectTrees([a, b], ['late']);
});

test('what is edited or deleted while a sync is under way is not overwritten by it', async () => {
    const { a, b } = await twoPhones('one', 'two', 'three');
    await a.rename('one', 'theirs');
    await a.remove('two');
    await a.rename('three', 'doomed');
    await sync(a);
    await b.add('four');
    const { intercept } = b.outside;
    b.outside.intercept = async ({ method }, send) => {
        if (method === 'PUT') {
            b.outside.intercept = intercept;
            await b.rename('one', 'mine');
            await b.rename('two', 'saved');
            await b.remove('three');
        }
        return send();
    };
    await sync(b, b, a);
    await expectTrees([a, b], ['mine', 'saved', 'four']);
});

test.each([
    ['delete', 1],
    ['keep', 7],
])('a sync that would delete most bookmarks waits, and "%s" holds for both phones', async (answer, left) => {
    const titles = Array.from('abcdef');
    const { a, b } = await twoPhones(...titles, 'last');
    for (const title of titles) {
        await a.remove(title);
    }
    await a.settings.change({ theme: 'dark' });
    await sync(a, b, b);
    expect(b.status().heldDeletion).toEqual({ count: 6, titles: ['a', 'b', 'c'] });
    expect([(await b.tree()).length, b.settings.value.theme]).toEqual([7, 'dark']);

    await b.sync.answerDeletion(answer);
    await sync(a);
    expect([b.status().heldDeletion, (await b.tree()).length, (await a.tree()).length]).toEqual([null, left, left]);
});
