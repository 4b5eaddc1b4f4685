import { finder } from '@medv/finder';

/** Names such as `css-1x9k2f` or `ad-48213` are made anew for each visit or release, and a rule would not last. */
function isLasting(name: string): boolean {
    return /^[a-z][\w-]*$/i.test(name) && !/\d{4}|\d[a-z]+\d+[a-z]|^(css|sc|jsx)-/i.test(name);
}

/** A short selector that finds this element alone. */
export function selectorOf(element: Element): string {
    const parent = element.parentElement;
    if (
        !parent ||
        element === document.body ||
        [element.getAttribute('id') ?? '', ...element.classList].some(isLasting)
    ) {
        return finder(element, { idName: isLasting, className: isLasting });
    }
    // A bare `aside` may be unique on this page, but would hide something else on the site's next one.
    const alike = [...parent.children].filter(child => child.localName === element.localName);
    const position = alike.length > 1 ? `:nth-of-type(${alike.indexOf(element) + 1})` : '';
    return `${selectorOf(parent)} > ${CSS.escape(element.localName)}${position}`;
}
