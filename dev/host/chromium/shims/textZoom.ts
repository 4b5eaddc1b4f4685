/** The source of a script that does what Android's text zoom does, which desktop Chromium has no setting for. */
export function textZoomScript(percent: number): string {
    const rule = percent === 100 ? '' : `* { text-size-adjust: ${percent}% !important }`;
    return `(globalThis.textZoom ??= new CSSStyleSheet()).replaceSync('${rule}');
        document.adoptedStyleSheets = [...new Set([...document.adoptedStyleSheets, textZoom])];`;
}
