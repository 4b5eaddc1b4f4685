import { findAll, type FindRequest, type FindResult } from '../../core/find';
import { openBridge } from '../bridge';
import { Marks } from '../find/marks';
import { PageText } from '../find/pageText';

/** All matches are counted, but only this many on each side of the current one are coloured. */
const MARKED_AROUND = 400;

const bridge = openBridge();
const marks = new Marks();
let page: PageText | undefined;
/** Where the current match starts, so that typing on stays at it. */
let place = 0;

function find({ query, step }: FindRequest): FindResult {
    marks.clear();
    if (query === '') {
        page?.drop();
        page = undefined;
        place = 0;
        return { position: 0, count: 0 };
    }
    const text = (page = page?.isStale === false ? page : new PageText());
    const matches = findAll(text.text, query);
    const count = matches.length;
    if (count === 0) {
        return { position: 0, count };
    }
    const nearest = matches.findIndex(([start]) => start >= place);
    const index = (Math.max(0, nearest) + step + count) % count;
    const near = matches.slice(Math.max(0, index - MARKED_AROUND), index + MARKED_AROUND);
    [place] = matches[index];
    marks.show(
        near.map(match => text.rangeOf(match)),
        text.rangeOf(matches[index]),
    );
    return { position: index + 1, count };
}

bridge.listen<FindRequest>('find', request => bridge.call('find.found', { query: request.query, ...find(request) }));
void bridge.call('find.ready');
