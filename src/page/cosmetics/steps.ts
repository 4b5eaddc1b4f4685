import type { Step } from '../../core/filters/cosmetic/protocol';
import { toRegExp } from '../../core/filters/cosmetic/textPattern';

/** A chain begins at the document, but the parser puts no step there that needs an element. */
type Move = (element: Element) => Iterable<Element | null | undefined>;

function keeping(test: (element: Element) => boolean): Move {
    return element => (test(element) ? [element] : []);
}

export function matcherOf(pattern: string, whole: boolean = false): (text: string) => boolean {
    const regex = toRegExp(pattern, { whole });
    return text => text.search(regex) >= 0;
}

function find(selector: string): Move {
    const isAmongSiblings = /^[+~]/.test(selector);
    return element => {
        if (element instanceof Document) {
            return document.querySelectorAll(selector);
        }
        if (!isAmongSiblings) {
            return element.querySelectorAll(`:scope ${selector}`);
        }
        const parent = element.parentElement;
        const position = Array.prototype.indexOf.call(parent?.children ?? [], element) + 1;
        return parent?.querySelectorAll(`:scope > :nth-child(${position}) ${selector}`) ?? [];
    };
}

function ancestorOf(element: Element | null, count: number): Element | null {
    return element && count > 0 ? ancestorOf(element.parentElement, count - 1) : element;
}

function xpath(text: string): Move {
    const expression = document.createExpression(text);
    return element => {
        const found = expression.evaluate(element, XPathResult.UNORDERED_NODE_SNAPSHOT_TYPE);
        const nodes = Array.from({ length: found.snapshotLength }, (_, i) => found.snapshotItem(i));
        return nodes.filter(node => node instanceof Element);
    };
}

function moveOf(step: Exclude<Step, { op: 'others' }>): Move {
    switch (step.op) {
        case 'find':
            return find(step.selector);
        case 'matches':
            return keeping(element => element.matches(step.selector));
        case 'closest':
            return element => [element.parentElement?.closest(step.selector)];
        case 'up':
            return element => [ancestorOf(element, step.count)];
        case 'shadow':
            return element => element.shadowRoot?.querySelectorAll(step.selector) ?? [];
        case 'xpath':
            return xpath(step.text);
        case 'media':
            return keeping(() => matchMedia(step.text).matches);
        case 'minText':
            return keeping(element => element.textContent.length >= step.count);
        case 'has':
        case 'not': {
            const select = compileChains(step.chains);
            return keeping(element => select(element).size > 0 === (step.op === 'has'));
        }
        case 'text':
        case 'path': {
            const matches = matcherOf(step.text);
            return keeping(element =>
                matches(step.op === 'text' ? element.textContent : location.pathname + location.search),
            );
        }
        case 'css': {
            const matches = matcherOf(step.value, true);
            return keeping(element => matches(getComputedStyle(element, step.pseudo).getPropertyValue(step.name)));
        }
        case 'attr': {
            const isName = matcherOf(step.name, true);
            const isValue = matcherOf(step.value, step.value !== '');
            return keeping(element =>
                [...element.attributes].some(({ name, value }) => isName(name) && isValue(value)),
            );
        }
    }
}

/** All that is neither one of these, nor within one, nor around one. */
function othersThan(kept: Set<Element>): Set<Element> {
    const around = new Set<Element>();
    for (const element of kept) {
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
            around.add(parent);
        }
    }
    const isWithinKept = (element: Element | null): boolean =>
        element !== null && (kept.has(element) || isWithinKept(element.parentElement));
    const children = [...around].flatMap(parent => (isWithinKept(parent) ? [] : [...parent.children]));
    return new Set(children.filter(child => !kept.has(child) && !around.has(child) && child !== document.head));
}

function stageOf(step: Step): (elements: Set<Element>) => Set<Element> {
    if (step.op === 'others') {
        return othersThan;
    }
    const move = moveOf(step);
    return elements => {
        const reached = new Set<Element>();
        for (const element of elements) {
            for (const next of move(element)) {
                if (next) {
                    reached.add(next);
                }
            }
        }
        return reached;
    };
}

/** Gives the elements that any of the chains leads to. */
export function compileChains(chains: Step[][]): (start: Element | Document) => Set<Element> {
    const compiled = chains.map(steps => steps.map(stageOf));
    return start =>
        new Set(
            compiled.flatMap(stages => [...stages.reduce((found, stage) => stage(found), new Set([start as Element]))]),
        );
}
