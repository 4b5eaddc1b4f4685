import type { Action, RunProcedures } from '../../core/filters/cosmetic/protocol';
import { HIDDEN } from './hidingSheet';
import { compileChains, matcherOf } from './steps';

/** Deals with the elements that a rule selects now. Returns how many it has to its name. */
type Act = (elements: Set<Element>) => number;

/** Each millisecond of work earns the page ten of rest, which can have been taken up to this long before. */
const REST_FACTOR = 10;
const CREDIT_MS = 3000;

/** Styles by a marker attribute, which leaves the element's own style as it is, and can be taken back. */
function marking(style: string, addStyle: (selector: string, style: string) => void): Act {
    const marker = `w${Math.random().toString(36).slice(2)}`;
    let marked = new Set<Element>();
    addStyle(`[${marker}]`, style);
    return elements => {
        marked.forEach(element => element.toggleAttribute(marker, elements.has(element)));
        elements.forEach(element => element.toggleAttribute(marker, true));
        marked = elements;
        return marked.size;
    };
}

function removing({ type, argument }: Action): Act {
    const isUnwanted = matcherOf(argument, true);
    let count = 0;
    function strip(element: Element): boolean {
        if (type === 'remove') {
            element.remove();
            return true;
        }
        const names = (type === 'remove-attr' ? element.getAttributeNames() : [...element.classList]).filter(
            isUnwanted,
        );
        names.forEach(name =>
            type === 'remove-attr' ? element.removeAttribute(name) : element.classList.remove(name),
        );
        return names.length > 0;
    }
    return elements => (count += [...elements].filter(strip).length);
}

/** Carries out the rules that CSS cannot express, now and before each paint that follows a change. */
export const runProcedures: RunProcedures = (procedures, addStyle) => {
    const rules = procedures.map(({ key, chains, action }) => ({
        key,
        chains,
        count: 0,
        select: null as ReturnType<typeof compileChains> | null,
        act: action.type.startsWith('remove') ? removing(action) : marking(action.argument || HIDDEN, addStyle),
    }));
    const observer = new MutationObserver(schedule);
    const stopping = new AbortController();
    let isScheduled = false;
    let restUntil = -Infinity;

    function pass(): void {
        const began = performance.now();
        for (const rule of stopping.signal.aborted ? [] : rules) {
            try {
                rule.select ??= compileChains(rule.chains);
                rule.count = rule.act(rule.select(document));
            } catch {
                // A selector or XPath that this web view rejects costs only its own rule.
                rule.select = () => new Set();
            }
        }
        observer.takeRecords();
        isScheduled = false;
        restUntil = Math.max(restUntil, began - CREDIT_MS) + (performance.now() - began) * REST_FACTOR;
    }

    function passWhenRested(): void {
        requestAnimationFrame(() => (performance.now() < restUntil ? passWhenRested() : pass()));
    }

    function schedule(): void {
        if (!isScheduled) {
            isScheduled = true;
            passWhenRested();
        }
    }

    observer.observe(document, {
        childList: true,
        subtree: true,
        characterData: true,
        attributes: true,
        attributeFilter: procedures.some(rule => rule.watchesAttributes) ? undefined : ['id', 'class'],
    });
    // A style sheet that arrives, or a turn of the phone, changes what matches with no change to the document.
    document.addEventListener('load', schedule, { capture: true, signal: stopping.signal });
    addEventListener('resize', schedule, { signal: stopping.signal });
    addEventListener('DOMContentLoaded', pass, { signal: stopping.signal });
    pass();

    return {
        tally: () => rules.map(({ key, count }) => [key, count]),
        stop() {
            stopping.abort();
            observer.disconnect();
            rules.forEach(rule => rule.act(new Set()));
        },
    };
};
