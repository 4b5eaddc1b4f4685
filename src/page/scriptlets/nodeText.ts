import { toRegExp } from '../../core/filters/cosmetic/textPattern';
import { later } from './builtIns';
import { matching } from './matching';
import { setText } from './scriptElements';
import type { Scriptlet } from './scriptlet';
import { atStage } from './timing';

/** The parser lets observers run before each script, so an inline script is changed before it runs. */
function rewriteNodes(name: string, options: Parameters<Scriptlet>[1], rewrite: (text: string) => string): void {
    const { condition = '', includes = condition, excludes, sedCount, stay, quitAfter } = options;
    const [isNamed, isIncluded] = [matching(name, true), matching(includes)];
    const isExcluded = excludes ? matching(excludes) : () => false;
    const rewritten = new WeakSet<Node>();
    let remaining = Number(sedCount) || Infinity;

    function visit(node: Node | null): void {
        if (!node || remaining === 0 || rewritten.has(node) || !isNamed(node.nodeName.toLowerCase())) {
            return;
        }
        const before = node.textContent ?? '';
        const after = isIncluded(before) && !isExcluded(before) ? rewrite(before) : before;
        if (after !== before) {
            rewritten.add(node);
            remaining--;
            // Emptying a script needs no Trusted Types policy, which the page may forbid.
            after === '' && node instanceof Element ? node.replaceChildren() : setText(node, after);
        }
    }

    function visitChanges(records: MutationRecord[]): void {
        // A long script arrives in pieces, which are changes to its text.
        const changed = records.flatMap(({ type, target, addedNodes }) =>
            type === 'childList' ? [...addedNodes] : target,
        );
        for (const node of changed) {
            visit(node);
            if (node.parentNode instanceof HTMLScriptElement) {
                visit(node.parentNode);
            }
        }
    }

    const observer = new MutationObserver(visitChanges);
    function stop(): void {
        visitChanges(observer.takeRecords());
        observer.disconnect();
    }

    const walker = document.createTreeWalker(document);
    while (walker.nextNode()) {
        visit(walker.currentNode === document.currentScript ? null : walker.currentNode);
    }
    observer.observe(document, { childList: true, characterData: true, subtree: true });
    if (!stay) {
        atStage('interactive', () => (quitAfter ? later(stop, Number(quitAfter)) : stop()));
    }
}

export const removeNodeText: Scriptlet = ([name, pattern], options) => {
    const matches = matching(pattern);
    rewriteNodes(name, options, text => (matches(text) ? '' : text));
};

export const replaceNodeText: Scriptlet = ([name, pattern, replacement], options) => {
    const regex = toRegExp(pattern, { flags: 'gms' });
    rewriteNodes(name, options, text => (pattern === '' ? replacement : text.replace(regex, replacement)));
};
