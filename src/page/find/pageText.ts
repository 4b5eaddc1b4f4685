const WITHOUT_TEXT = 'script,style,noscript,select,textarea,audio,video,canvas,title,desc';
/** Keeps a match from running on from one block into the next. */
const BLOCK_END = '\0';

function childrenOf(element: Element): Iterable<Node> {
    const slotted = element.localName === 'slot' ? (element as HTMLSlotElement).assignedNodes() : [];
    return slotted.length > 0 ? slotted : (element.shadowRoot ?? element).childNodes;
}

/** The text that a reader can see, as one string: the document's, its open shadow trees' and its own site's frames'. */
export class PageText {
    text = '';
    isStale = false;
    private readonly nodes: Text[] = [];
    private readonly starts: number[] = [];
    private readonly observer = new MutationObserver(() => this.drop());

    constructor() {
        this.readDocument(document);
    }

    drop(): void {
        this.isStale = true;
        this.observer.disconnect();
    }

    rangeOf([start, end]: [number, number]): StaticRange {
        const [first, last] = [this.nodeAt(start), this.nodeAt(end - 1)];
        return new StaticRange({
            startContainer: this.nodes[first],
            startOffset: start - this.starts[first],
            endContainer: this.nodes[last],
            endOffset: end - this.starts[last],
        });
    }

    private nodeAt(offset: number): number {
        let [low, high] = [0, this.starts.length - 1];
        while (low < high) {
            const middle = Math.ceil((low + high) / 2);
            [low, high] = this.starts[middle] <= offset ? [middle, high] : [low, middle - 1];
        }
        return low;
    }

    private watch(root: Node): void {
        const attributeFilter = ['class', 'style', 'hidden'];
        this.observer.observe(root, { subtree: true, childList: true, characterData: true, attributeFilter });
    }

    private readDocument(page: Document | null): void {
        if (page?.documentElement) {
            this.watch(page);
            this.read(page.documentElement);
        }
    }

    private read(element: Element): void {
        const { display, visibility } = getComputedStyle(element);
        if (display === 'none' || element.matches(WITHOUT_TEXT)) {
            return;
        }
        const isFrame = element.matches('iframe,frame');
        const edge = isFrame || !/^(inline|contents|ruby)/.test(display) ? BLOCK_END : '';
        this.text += element.localName === 'br' ? '\n' : edge;
        if (element.shadowRoot) {
            this.watch(element.shadowRoot);
        }
        if (isFrame) {
            this.readDocument((element as HTMLIFrameElement).contentDocument);
        }
        for (const child of isFrame ? [] : childrenOf(element)) {
            if (child.nodeType === Node.ELEMENT_NODE) {
                this.read(child as Element);
            } else if (child.nodeType === Node.TEXT_NODE && visibility === 'visible') {
                this.nodes.push(child as Text);
                this.starts.push(this.text.length);
                this.text += (child as Text).data;
            }
        }
        this.text += edge;
    }
}
