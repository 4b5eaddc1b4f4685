import * as v from 'valibot';
import { keptUrl } from '../../library/page';

export const Whole = v.pipe(v.number(), v.safeInteger());

export const PageUrl = v.pipe(
    v.string(),
    v.check(url => keptUrl(url) !== null),
);

export const STAMPED = { id: v.string(), updatedAt: v.number() };
