export const HIDDEN = 'display:none!important';

const SELECTORS_PER_RULE = 256;

/** A constructed style sheet: unlike a style element, it works before the document has a root, and under any CSP. */
export class HidingSheet {
    private readonly sheet = new CSSStyleSheet();

    hide(selectors: string[]): void {
        for (let start = 0; start < selectors.length; start += SELECTORS_PER_RULE) {
            this.hideTogether(selectors.slice(start, start + SELECTORS_PER_RULE));
        }
        this.keepAdopted();
    }

    style(selector: string, style: string): void {
        // Outside the layer too, where declarations that are not important have their usual weight.
        insert(this.layer(), selector, style);
        insert(this.sheet, selector, style);
        this.keepAdopted();
    }

    clear(): void {
        this.sheet.replaceSync('');
    }

    /** A page that assigns sheets of its own drops ours. */
    keepAdopted(): void {
        if (this.sheet.cssRules.length > 0 && !document.adoptedStyleSheets.includes(this.sheet)) {
            document.adoptedStyleSheets = [...document.adoptedStyleSheets, this.sheet];
        }
    }

    /** A selector that this web view rejects fails its whole rule, so such a rule is halved until it stands alone. */
    private hideTogether(selectors: string[]): void {
        if (!insert(this.layer(), selectors.join(), HIDDEN) && selectors.length > 1) {
            this.hideTogether(selectors.splice(selectors.length / 2));
            this.hideTogether(selectors);
        }
    }

    /** What is important in a cascade layer beats what is important in the page's sheets, however specific. */
    private layer(): CSSGroupingRule {
        const { sheet } = this;
        return (sheet.cssRules[0] ?? sheet.cssRules[sheet.insertRule('@layer{}')]) as CSSGroupingRule;
    }
}

function insert(parent: CSSStyleSheet | CSSGroupingRule, selector: string, style: string): boolean {
    try {
        parent.insertRule(`${selector}{${style}}`, parent.cssRules.length);
        return true;
    } catch {
        return false;
    }
}
