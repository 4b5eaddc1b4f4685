import { toRegExp } from '../../core/filters/cosmetic/textPattern';
import { isHolder, parse, stringify } from './builtIns';
import { editorOf, type JsonEditor, prunerOf } from './jsonEditors';
import { describeCallers, matching, matchingOrNot } from './matching';
import { rewriteFetched, type RewriteResponses, rewriteXhr } from './requests';
import type { Scriptlet } from './scriptlet';
import { wrap } from './wrap';

function edited(data: unknown, edit: JsonEditor): unknown {
    edit(data);
    return data;
}

export const pruneParsed: Scriptlet = ([unwanted, required, stack]) => {
    const prune = prunerOf([unwanted, required]);
    const matches = matchingOrNot(stack);
    const isCaller = (): boolean => stack === '' || matches(describeCallers(0));
    wrap('JSON.parse', ({ proceed }) => (isCaller() ? edited(proceed(), prune) : proceed()));
    wrap('Response.prototype.json', ({ proceed }) =>
        isCaller() ? (proceed() as Promise<unknown>).then(data => edited(data, prune)) : proceed(),
    );
};

export const editParsed: Scriptlet = (query, { matches = '' }) => {
    const [edit, isText] = [editorOf(query), matching(matches)];
    wrap('JSON.parse', ({ args, proceed }) => (isText(args[0]) ? edited(proceed(), edit) : proceed()));
};

/** The function is given a changed copy, so that the caller's object stays as it was. */
export const editArgument: Scriptlet = ([path, position, query]) => {
    const edit = editorOf([query]);
    function changed(value: unknown): unknown {
        try {
            const copy = parse(stringify(value));
            return edit(copy) ? copy : value;
        } catch {
            return value;
        }
    }
    wrap(path, ({ args, proceed }) => {
        const value = args.at(Number(position));
        if (isHolder(value)) {
            args.splice(Number(position), 1, changed(value));
        }
        return proceed();
    });
};

export function editResponses(
    rewriteResponses: RewriteResponses,
    editorFor: (args: string[]) => JsonEditor,
): Scriptlet {
    return (args, { propsToMatch = '' }) => {
        const edit = editorFor(args);
        rewriteResponses(propsToMatch, body => {
            const data = parse(body);
            return edit(data) ? stringify(data) : body;
        });
    };
}

export function replaceInResponses(rewriteResponses: RewriteResponses): Scriptlet {
    return ([pattern, replacement, wanted], { includes = '' }) => {
        const regex = pattern === '*' ? /^[^]*$/ : toRegExp(pattern);
        const isIncluded = matching(includes);
        rewriteResponses(wanted, body => (isIncluded(body) ? body.replace(regex, replacement) : body));
    };
}

/** `query` is a selector, or `xpath(...)`. */
function nodesIn(xml: Document, query: string): Node[] {
    const path = /^xpath\((.+)\)$/.exec(query)?.[1];
    if (path === undefined) {
        return [...xml.querySelectorAll(query)];
    }
    const found = xml.evaluate(path, xml, null, XPathResult.UNORDERED_NODE_SNAPSHOT_TYPE);
    return Array.from({ length: found.snapshotLength }, (_, i) => found.snapshotItem(i) as Node);
}

export const pruneXml: Scriptlet = ([unwanted, required, address]) => {
    function prune(body: string): string {
        const xml = /^\s*</.test(body) ? new DOMParser().parseFromString(body, 'text/xml') : null;
        const nodes = xml && (required === '' || nodesIn(xml, required).length > 0) ? nodesIn(xml, unwanted) : [];
        for (const node of nodes) {
            node instanceof Attr ? node.ownerElement?.removeAttributeNode(node) : node.parentNode?.removeChild(node);
        }
        return xml && nodes.length > 0 ? new XMLSerializer().serializeToString(xml) : body;
    }
    rewriteFetched(`url:${address}`, prune);
    rewriteXhr(`url:${address}`, prune);
};
