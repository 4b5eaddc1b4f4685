import { findCulprits } from '../../../src/core/blocker/findCulprits';
import { reversal } from '../../../src/core/blocker/quickRules';
import { Report } from '../../../src/core/blocker/report';
import { offeredList } from '../../../src/core/blocker/subscribeLink';

export function sample() {
    const report = new Report();
    for (const url of ['https://b.example:8080/a$b?c', 'https://a.example/', 'https://a.example/x']) {
        report.add({ url, type: 'script', frameUrl: 'https://site.example/', verdict: null });
    }
    const trials = findCulprits(() => ['a', 'b', 'c']);
    return [
        report.groups().map(({ requests }) => reversal(requests, 'path')),
        [false, true, false, true, true].map(works => trials.next(works)),
        offeredList('abp:subscribe?location=https%3A%2F%2Fb%C3%BCcher.example%2Flist.txt'),
    ];
}
