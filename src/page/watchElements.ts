/**
 * Visits the elements that match `selector`: those there now, those added later, and those whose `attributes` change.
 * `afterBatch` follows each round of visits, before the next paint. Returns how to stop.
 */
export function watchElements(
    selector: string,
    attributes: string[],
    visit: (element: Element) => void,
    afterBatch: () => void,
): () => void {
    const observer = new MutationObserver(records => {
        const covered = new Set<Node>();
        for (const { type, target, addedNodes } of records) {
            if (type === 'attributes' && (target as Element).matches(selector)) {
                visit(target as Element);
            }
            for (const node of addedNodes) {
                if (node.nodeType !== Node.ELEMENT_NODE) {
                    continue;
                }
                // The parser reports an element and then each of its descendants, which one search has found already.
                if (!covered.has(target)) {
                    visitTree(node as Element);
                }
                covered.add(node);
            }
        }
        afterBatch();
    });

    function visitTree(root: Element): void {
        if (root.matches(selector)) {
            visit(root);
        }
        root.querySelectorAll(selector).forEach(visit);
    }

    observer.observe(document, { childList: true, subtree: true, attributeFilter: attributes });
    document.querySelectorAll(selector).forEach(visit);
    afterBatch();
    return () => observer.disconnect();
}
