import { overlapOf, scoreOf } from '../../bench/reader/score';

test('a run of four words counts only as often as the true text has it', () => {
    expect(overlapOf('a b c d, e', 'a b c d a b c d')).toEqual({ shared: 1, found: 5, wanted: 2 });
});

test('an empty result lowers recall and not precision', () => {
    const pages = [overlapOf('über 海', 'über 海'), overlapOf('a b c d', '')];
    expect(scoreOf(pages)).toEqual({ precision: 1, recall: 0.5, f1: 2 / 3, empty: 1 });
});
