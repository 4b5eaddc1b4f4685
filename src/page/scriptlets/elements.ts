import { toRegExp } from '../../core/filters/cosmetic/textPattern';
import { later } from './builtIns';
import type { Scriptlet } from './scriptlet';
import { atStage, keepDoing } from './timing';

const CLICK_WAIT_MS = 10_000;
const CLICK_INTERVAL_MS = 100;
const COMMA_OUTSIDE_BRACKETS = /,(?![^([]*[)\]])/;

function forEachNowAndLater(selector: string, visit: (element: Element) => void): () => void {
    return keepDoing(() => document.querySelectorAll(selector).forEach(visit));
}

/** Works until the page has loaded, or for good with `stay`. */
function stripping(selectorFor: (name: string) => string, strip: (element: Element, name: string) => void): Scriptlet {
    return ([list, selector, manner], { quitAfter }) => {
        const names = list.split('|').map(name => name.trim());
        const stripAll = (): void =>
            document
                .querySelectorAll(selector || names.map(name => selectorFor(CSS.escape(name))).join())
                .forEach(element => names.forEach(name => strip(element, name)));
        const stage = manner.includes('complete') ? 'complete' : manner.includes('asap') ? 'loading' : 'interactive';
        atStage(stage, () => {
            const stop = keepDoing(stripAll);
            if (quitAfter || !manner.includes('stay')) {
                atStage('complete', () => later(stop, Number(quitAfter ?? 0) * 1000));
            }
        });
    };
}

export const removeAttribute = stripping(
    name => `[${name}]`,
    (element, name) => element.removeAttribute(name),
);

export const removeClass = stripping(
    name => `.${name}`,
    (element, name) => element.classList.toggle(name, false),
);

/** `[name]` stands for the value of that attribute. Undefined for any other text. */
function attributeNamedBy(text: string, element: Element): string | undefined {
    return /^\[[\w-]+\]$/.test(text) ? (element.getAttribute(text.slice(1, -1)) ?? '') : undefined;
}

export const setAttribute: Scriptlet = ([selector, name, text]) =>
    forEachNowAndLater(selector, element => {
        const value = attributeNamedBy(text, element) ?? text;
        if (element.getAttribute(name) !== value) {
            element.setAttribute(name, value);
        }
    });

function unwrap(text: string, step: string): string {
    if (step[0] === '?') {
        const names = step.slice(1).split('?');
        return names.reduce((url, name) => new URL(url).searchParams.get(name) ?? '', text);
    }
    if (step[0] === '/') {
        return toRegExp(step).exec(text)?.[1] ?? '';
    }
    if (step === '-base64') {
        return atob(text.replaceAll('-', '+').replaceAll('_', '/'));
    }
    return step === '+https' ? text.replace(/^(https?:\/\/)?/, 'https://') : decodeURIComponent(text);
}

function destinationOf(link: HTMLAnchorElement, source: string): string | null {
    try {
        const text = source === '' || source === 'text' ? link.textContent : attributeNamedBy(source, link);
        const { href } = new URL(text ?? source.split(' ').reduce(unwrap, link.href));
        return /^https?:/.test(href) ? href : null;
    } catch {
        return null;
    }
}

/** Points links straight at where their tracking redirect would have led. */
export const sanitiseLinks: Scriptlet = ([selector, source]) =>
    forEachNowAndLater(selector, link => {
        const destination = link instanceof HTMLAnchorElement && link.href && destinationOf(link, source);
        if (destination && destination !== link.href) {
            link.href = destination;
        }
    });

/** Clicks each of the selectors in turn, as its element appears. */
export const clickElements: Scriptlet = ([list, , delay]) => {
    const deadline = Date.now() + Number(delay) + CLICK_WAIT_MS;
    function clickNext([selector, ...rest]: string[]): void {
        const element = document.querySelector<HTMLElement>(selector);
        const remaining = element ? rest : [selector, ...rest];
        element?.click();
        if (remaining.length > 0 && Date.now() < deadline) {
            later(() => clickNext(remaining), CLICK_INTERVAL_MS);
        }
    }
    atStage('interactive', () => later(() => clickNext(list.split(COMMA_OUTSIDE_BRACKETS)), Number(delay)));
};
