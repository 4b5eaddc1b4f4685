/** A constructed style sheet: unlike a style element, it works before the document has a root, and under any CSP. */
export class HidingSheet {
    private readonly sheet = new CSSStyleSheet();

    /** One rule each, so that a selector which this web view rejects takes no other with it. */
    hide(selectors: string[]): void {
        for (const selector of selectors) {
            try {
                this.sheet.insertRule(`${selector}{display:none!important}`, this.sheet.cssRules.length);
            } catch {
                continue;
            }
        }
        this.keepAdopted();
    }

    clear(): void {
        this.sheet.replaceSync('');
    }

    /** A page that assigns sheets of its own drops ours. */
    keepAdopted(): void {
        if (!document.adoptedStyleSheets.includes(this.sheet)) {
            document.adoptedStyleSheets = [...document.adoptedStyleSheets, this.sheet];
        }
    }
}
