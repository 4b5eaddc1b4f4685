const STRINGS = /"[^"]*"|'[^']*'/g;
const INNERMOST_CALL = /(?<![\w-])([\w-]*)\([^();]*\)/g;
const DECLARATION = /^\s*[a-z-][\w-]*\s*:[\w\s.,%#!+*/-]+$/i;
/** Only functions that are known to fetch nothing: a style that could fetch could also report what is on the page. */
const HARMLESS_FUNCTION = new RegExp(
    '^(|calc|min|max|clamp|var|env|rgba?|hsla?|minmax|repeat|fit-content|rect|inset|circle|polygon|' +
        '(translate|scale|rotate)([xyz]|3d)?|blur|brightness|grayscale|invert|opacity|(linear|radial)-gradient)$',
    'i',
);
const LENGTH_LIMIT = 2000;
const DEPTH_LIMIT = 8;
const GAP = /^\s*((margin|padding)(-\w+)?|(min-|max-)?height|top|bottom)\s*:[\w\s.%!-]+$/;

function declarationsOf(style: string): string[] {
    return style.replace(/;\s*$/, '').split(';');
}

/** Whether these declarations stay inside their block, and load nothing. */
export function isHarmlessStyle(style: string): boolean {
    if (style.length > LENGTH_LIMIT || /[\\\f]|\/\*/.test(style)) {
        return false;
    }
    let rest = style.replace(STRINGS, ' 0 ');
    if (/["'[\]{}]/.test(rest)) {
        return false;
    }
    for (let depth = 0; depth < DEPTH_LIMIT && rest.includes('('); depth++) {
        rest = rest.replace(INNERMOST_CALL, (call, name: string) => (HARMLESS_FUNCTION.test(name) ? ' 0 ' : call));
    }
    return declarationsOf(rest).every(declaration => DECLARATION.test(declaration));
}

/** Whether a style does no more than close the gap that an ad has left. */
export function onlyClosesGaps(style: string): boolean {
    return declarationsOf(style).every(declaration => GAP.test(declaration));
}
