import { PUBLIC_DATA, readPublicList, readRecordedRequests } from '../../../scripts/publicData';
import { engineOf } from './engineOf';

(PUBLIC_DATA ? describe : describe.skip)('with the public data of WINNOW_DATA', () => {
    test('EasyList and EasyPrivacy give all 95,624 recorded verdicts', () => {
        const engine = engineOf(readPublicList('easylist'), readPublicList('easyprivacy'));
        const requests = readRecordedRequests();
        const wrong = requests.filter(
            ({ url, frameUrl, type, blocked }) => (engine.match(url, frameUrl, type)?.blocked ?? false) !== blocked,
        );
        expect(requests).toHaveLength(95_624);
        expect(wrong).toEqual([]);
    });
});
