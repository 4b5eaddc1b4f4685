import dayjs from 'dayjs';
import * as v from 'valibot';
import { parseHeader } from '../../userscripts/header';
import { draftOf, type SharedScript } from '../../userscripts/script';
import type { Rules } from '../records';
import { PageUrl, STAMPED } from './fields';

const NAME_LINE = /^[ \t]*\/\/[ \t]*@name[ \t].*\S/im;

function isScript(source: string): boolean {
    try {
        draftOf(source, null);
        return true;
    } catch {
        return false;
    }
}

/** The losing code is kept under a name of its own, switched off. Its id is the same however often this is repeated. */
function settle(winner: SharedScript, loser: SharedScript): SharedScript[] {
    const { id, updatedAt } = loser;
    const source = loser.source.replace(NAME_LINE, `$& (${dayjs(updatedAt).format('YYYY-MM-DD HH:mm:ss')})`);
    const copy = { id: `${id}-${updatedAt}`, updatedAt, source, installUrl: null, enabled: false };
    return winner.source === loser.source ? [winner] : [winner, copy];
}

export const SCRIPT_RULES: Rules<SharedScript> = {
    schema: v.object({
        ...STAMPED,
        source: v.pipe(v.string(), v.check(isScript)),
        installUrl: v.nullable(PageUrl),
        enabled: v.boolean(),
    }),
    identityOf({ id, source }) {
        const header = parseHeader(source);
        return 'refused' in header ? id : `${header.namespace}\n${header.name}`;
    },
    settle,
};
