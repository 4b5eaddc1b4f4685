/** The parser makes a record of every node. Past this many, a search before each paint costs less than reading them. */
const RECORDS_WHILE_LOADING = 50;

// Taken before the page, or a scriptlet, can replace them.
const Observer = MutationObserver;
const beforePaint = requestAnimationFrame;

/**
 * Visits the elements that match `selector`: those there now, those added later, and those whose `attributes` change.
 * An element can be visited more than once. `afterBatch` follows each round of visits, before the next paint. Returns
 * how to stop.
 */
export function watchElements(
    selector: string,
    attributes: string[],
    visit: (element: Element) => void,
    afterBatch: () => void,
): () => void {
    const everything = document.getElementsByTagName('*');
    let recordCount = 0;
    let searchedCount = 0;
    let isPolling = false;

    const observer = new Observer(records => {
        recordCount += records.length;
        if (recordCount > RECORDS_WHILE_LOADING && document.readyState === 'loading') {
            isPolling = true;
            observer.disconnect();
            beforePaint(poll);
        } else {
            visitChanges(records);
            afterBatch();
        }
    });

    function search(): void {
        searchedCount = everything.length;
        visitWithin(document);
        afterBatch();
    }

    function poll(): void {
        if (isPolling) {
            beforePaint(poll);
            if (everything.length !== searchedCount) {
                search();
            }
        }
    }

    function observe(): void {
        isPolling = false;
        observer.observe(document, { childList: true, subtree: true, attributeFilter: attributes });
        search();
    }

    function visitWithin(root: ParentNode): void {
        const elements = root.querySelectorAll(selector);
        for (let i = 0, count = elements.length; i < count; i++) {
            visit(elements[i]);
        }
    }

    function visitChanges(records: MutationRecord[]): void {
        const covered = new Set<Node>();
        for (const { type, target, addedNodes } of records) {
            if (type === 'attributes' && (target as Element).matches(selector)) {
                visit(target as Element);
            }
            for (const node of addedNodes as NodeListOf<Element>) {
                if (node.nodeType !== Node.ELEMENT_NODE) {
                    continue;
                }
                // The parser reports an element and then each of its descendants, which one search has found already.
                if (!covered.has(target)) {
                    if (node.matches(selector)) {
                        visit(node);
                    }
                    visitWithin(node);
                }
                covered.add(node);
            }
        }
    }

    observe();
    document.addEventListener('readystatechange', () => isPolling && observe());
    return () => {
        isPolling = false;
        observer.disconnect();
    };
}
