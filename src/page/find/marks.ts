const MATCH = 'winnow-match';
const CURRENT = 'winnow-current';
const COLOURS = `::highlight(${MATCH}){background:#ffe97a;color:#000}::highlight(${CURRENT}){background:#ff9632;color:#000}`;

type Realm = Window & typeof globalThis;

function realmOf({ startContainer }: StaticRange): Realm {
    return startContainer.ownerDocument?.defaultView as Realm;
}

function scrollTo(match: StaticRange): void {
    const parent = match.startContainer.parentElement;
    for (let folded; (folded = parent?.closest('details:not([open])'));) {
        folded.setAttribute('open', '');
    }
    const realm = realmOf(match);
    const range = new realm.Range();
    range.setStart(match.startContainer, match.startOffset);
    range.setEnd(match.endContainer, match.endOffset);
    parent?.scrollIntoView({ block: 'center', inline: 'nearest', behavior: 'instant' });
    // The element can be many screens tall.
    const { top, bottom } = range.getBoundingClientRect();
    if (top < 0 || bottom > realm.innerHeight) {
        realm.scrollBy({ top: top - realm.innerHeight / 2, behavior: 'instant' });
    }
}

/** Colours matches without changing the document, so that the page's own scripts are not upset. */
export class Marks {
    private readonly realms = new Set<Realm>();
    private readonly styled = new WeakSet<Node>();

    clear(): void {
        for (const realm of this.realms) {
            if (CSS.highlights) {
                realm.CSS?.highlights.delete(MATCH);
                realm.CSS?.highlights.delete(CURRENT);
            } else {
                realm.getSelection()?.removeAllRanges();
            }
        }
        this.realms.clear();
    }

    show(matches: StaticRange[], current: StaticRange): void {
        if (CSS.highlights) {
            matches.forEach(match => this.colour(match, MATCH));
            this.colour(current, CURRENT);
        } else {
            // Before iOS 17.2 the selection is the only mark there is.
            const { startContainer, startOffset, endContainer, endOffset } = current;
            this.realms.add(realmOf(current));
            realmOf(current).getSelection()?.setBaseAndExtent(startContainer, startOffset, endContainer, endOffset);
        }
        scrollTo(current);
    }

    private colour(match: StaticRange, name: string): void {
        const realm = realmOf(match);
        const root = match.startContainer.getRootNode() as Document | ShadowRoot;
        if (!this.styled.has(root)) {
            const sheet = new realm.CSSStyleSheet();
            sheet.replaceSync(COLOURS);
            root.adoptedStyleSheets = [...root.adoptedStyleSheets, sheet];
            this.styled.add(root);
        }
        const highlight = realm.CSS.highlights.get(name) ?? new realm.Highlight();
        realm.CSS.highlights.set(name, highlight.add(match));
        this.realms.add(realm);
    }
}
