import { isDue } from '../../../src/core/blocker/schedule';
import { offeredList } from '../../../src/core/blocker/subscribeLink';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const failed = (reason, ago) => ({ failure: { reason, at: -ago } });

test.each([
    ['a first fetch on mobile data', true, { lastFetched: null }, { isUnmetered: false }],
    ['a first fetch that has just failed', false, { lastFetched: null, ...failed('notAList', 1000) }, {}],
    ['the same on a new network', true, { lastFetched: null, ...failed('notAList', 1000) }, { isFreshStart: true }],
    ['the same an hour later', true, { lastFetched: null, ...failed('notAList', HOUR) }, {}],
    ['a list under four days old', false, { lastFetched: 1 - 4 * DAY }, { isFreshStart: true }],
    ['a list four days old', true, { lastFetched: -4 * DAY }, {}],
    ['the same on mobile data', false, { lastFetched: -4 * DAY }, { isUnmetered: false }],
    ['a list dated next year', true, { lastFetched: 365 * DAY }, {}],
    [
        'a list that was too large an hour ago',
        false,
        { lastFetched: -5 * DAY, ...failed('tooLarge', HOUR) },
        { isFreshStart: true },
    ],
    ['an update that failed yesterday', true, { lastFetched: -5 * DAY, ...failed('status', DAY) }, {}],
])('%s is due: %s', (_, expected, list, circumstances) => {
    const usual = { now: 0, isUnmetered: true, isFreshStart: false };
    expect(isDue({ failure: null, ...list }, { ...usual, ...circumstances })).toBe(expected);
});

test.each([
    ['abp:subscribe?location=https%3A%2F%2Fa.example%2Fl.txt%3Fv%3D1&title=A', 'https://a.example/l.txt?v=1'],
    ['ABP://subscribe/?title=A&location=https://a.example/l.txt', 'https://a.example/l.txt'],
    ['https://subscribe.adblockplus.org/?location=https://a.example/l.txt', 'https://a.example/l.txt'],
    ['https://subscribe.adblockplus.org.a.example/?location=https://a.example/l.txt', null],
    ['abp:subscribe?location=file:///list.txt', null],
    ['abp:subscribe?title=A', null],
])('%s offers %s', (link, list) => expect(offeredList(link)).toBe(list));
