import fc from 'fast-check';
import { createWorld, DAY, sync } from './world';

const CLOCK_ERRORS = [0, 0, 400 * DAY, -400 * DAY, 300_000, -7_200_000];

const Step = fc.record({
    act: fc.constantFrom(
        ...'add add addFolder addFolder rename rename move move remove request request request request request loseReply sync sync'.split(
            ' ',
        ),
    ),
    phone: fc.nat(2),
    pick: fc.nat(50),
    other: fc.nat(50),
});

/** Lets a phone's sync go forward one request at a time, so that a run depends on nothing but its seed. */
function leash(phone) {
    let [release, paused] = [null, () => {}];
    phone.outside.intercept = async (_, send) => {
        const isLost = await new Promise(resolve => {
            release = resolve;
            paused();
        });
        const head = await send();
        return isLost ? Promise.reject(new Error('The reply was lost')) : head;
    };
    const until = act => new Promise(resolve => act((paused = resolve)));

    const unacknowledged = new Set();
    async function begin() {
        const included = [...unacknowledged];
        await phone.sync.syncNow();
        included.forEach(edit => phone.status().problem || unacknowledged.delete(edit));
        release = null;
        paused();
    }

    async function advance(count, isLost = false) {
        await (release || until(begin));
        for (let left = count; left > 0 && release; left--) {
            await until(() => release(isLost && left === 1));
        }
    }
    return { ...phone, unacknowledged, advance };
}

async function play(clockErrors, steps, absenceAt) {
    const { openPhone, pass, recordsOf, requestsDuring } = createWorld();
    const phones = [];
    for (const clockError of clockErrors) {
        const phone = await openPhone({ clockError });
        // Offline, so that making the first file is part of the race.
        phone.outside.connection = 'offline';
        phones.push(leash(await phone.connect(['bookmarks'])));
        phone.outside.connection = 'unmetered';
    }

    /** What each bookmark was made, by the last thing done to it on any phone. */
    const lastStates = new Map();
    const mayOutliveDeletion = new Set();
    for (const [index, { act, phone: number, pick, other }] of steps.entries()) {
        if (index === absenceAt) {
            pass(40 * DAY);
            phones.forEach(each => each.unacknowledged.forEach(({ id }) => mayOutliveDeletion.add(id)));
        }
        const phone = phones[number];
        const before = await phone.storage.bookmarks.all();
        const subject = before[pick % before.length]?.title;
        const folders = [null, ...before.filter(each => each.isFolder).map(each => each.title)];
        const folder = folders[other % folders.length];
        await {
            add: () => phone.add(`page${index}`, folder),
            addFolder: () => phone.add(`Folder${index}`, folder),
            rename: () => subject && phone.rename(subject, `name${index}`),
            move: () => subject && phone.move(subject, folder),
            remove: () => subject && phone.remove(subject),
            request: () => phone.advance(1 + (pick % 3)),
            loseReply: () => phone.advance(1 + (pick % 4), true),
            sync: () => phone.advance(Infinity),
        }[act]();
        const after = await phone.storage.bookmarks.all();
        for (const { id } of ['request', 'loseReply', 'sync'].includes(act) ? [] : [...before, ...after]) {
            const [was, is] = [before, after].map(all => all.find(each => each.id === id));
            if (was?.updatedAt !== is?.updatedAt) {
                lastStates.set(id, is);
                phone.unacknowledged.add({ id: is?.id });
            }
        }
    }

    for (const phone of phones) {
        await phone.advance(Infinity);
        phone.outside.intercept = (_, send) => send();
    }
    for (const phone of [...phones, ...phones]) {
        await sync(phone);
        await phone.sync.answerDeletion('delete');
    }

    const contentOf = all => Object.fromEntries(all.map(each => [each.id, { ...each, updatedAt: 0 }]));
    const inDrive = contentOf(recordsOf('bookmarks').filter(record => !record.deleted));
    for (const phone of phones) {
        expect(contentOf(await phone.storage.bookmarks.all())).toEqual(inDrive);
        expect(await phone.tree()).toHaveLength(Object.keys(inDrive).length);
    }
    for (const [id, last] of lastStates) {
        if (last) {
            expect(inDrive[id]).toEqual({ ...last, updatedAt: 0, parentId: inDrive[id]?.parentId && last.parentId });
        } else if (!mayOutliveDeletion.has(id)) {
            expect(inDrive[id]).toBeUndefined();
        }
    }
    expect(await requestsDuring(() => sync(...phones))).toHaveLength(phones.length);
    phones.forEach(phone => phone.close());
}

test('three phones converge, and a change is lost only to a later one of the same bookmark', async () => {
    const clockErrors = fc.array(fc.constantFrom(...CLOCK_ERRORS), { minLength: 3, maxLength: 3 });
    const steps = fc.array(fc.noBias(Step), { minLength: 60, maxLength: 120, size: 'max' });
    const numRuns = Number(process.env.WINNOW_SYNC_RUNS ?? 15);
    await fc.assert(fc.asyncProperty(clockErrors, steps, fc.noBias(fc.nat(150)), play), {
        seed: 10,
        numRuns,
        endOnFailure: true,
    });
}, 600_000);
