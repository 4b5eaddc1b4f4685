const ORIGIN_RULE = /^(https?):\/\/(\*\.)?([a-z\d_.-]+|\[[\da-f:]+\])(:\d+)?$/;

/** Operators only: a page can replace `endsWith` in a frame that it has made, but not `location`. */
const ENDS_WITH =
    '((text, end) => { let i = 0; while (i < end.length && i < text.length && ' +
    'text[text.length - 1 - i] === end[end.length - 1 - i]) i++; return i === end.length; })';

/** Whether Android takes this for the origins of a script. It throws on anything else. */
export function isOriginRule(rule: string): boolean {
    return rule === '*' || ORIGIN_RULE.test(rule);
}

function conditionFor(rule: string): string {
    const [, scheme, wildcard, host, port = ''] = ORIGIN_RULE.exec(rule) ?? [];
    if (wildcard) {
        return `(location.protocol === "${scheme}:" && ${ENDS_WITH}(location.host, ".${host}${port}"))`;
    }
    return rule === '*' ? 'true' : `location.origin === ${JSON.stringify(rule)}`;
}

/** For a web view that gives every script to every frame: none of `source` runs outside its origins. */
export function guardedByOrigin(source: string, rules: string[]): string {
    return `if (${rules.map(conditionFor).join(' || ') || 'false'}) {${source}\n}`;
}
