import type { Manifest } from '../../../core/userscripts/protocol';
import { fromBase64, textDecoder } from '../bytes';
import type { Functions } from '.';

type Attributes = Record<string, string>;

/** Where the page's policy forbids style elements, a constructed sheet does this one's work while it is in place. */
function backWithSheet(style: HTMLStyleElement): void {
    const sheet = new CSSStyleSheet();
    const root = style.getRootNode() as Document | ShadowRoot;
    const follow = (): void => sheet.replaceSync(style.isConnected ? style.textContent : '');
    const observer = new MutationObserver(follow);
    observer.observe(style, { childList: true, characterData: true, subtree: true });
    observer.observe(style.parentNode ?? root, { childList: true });
    follow();
    root.adoptedStyleSheets = [...root.adoptedStyleSheets, sheet];
}

function addElement(parent: Node | null, tag: string, { textContent, ...attributes }: Attributes = {}): Element {
    const element = document.createElement(tag);
    Object.entries(attributes).forEach(([name, value]) => element.setAttribute(name, value));
    element.append(textContent ?? '');
    const usual = /^(script|style|link|meta)$/i.test(tag) ? document.head : document.body;
    (parent ?? usual ?? document.documentElement).appendChild(element);
    if (element instanceof HTMLStyleElement && element.isConnected && !element.sheet) {
        backWithSheet(element);
    }
    return element;
}

/** The functions that need nothing of the app. */
export function documentFunctions({ resources }: Manifest): Functions {
    const byName = new Map(resources.map(resource => [resource.name, resource]));
    return {
        addStyle: (css: string) => addElement(null, 'style', { textContent: css }),
        addElement: (first: Node | string, second?: string | Attributes, third?: Attributes) =>
            typeof first === 'string'
                ? addElement(null, first, second as Attributes)
                : addElement(first, second as string, third),
        getResourceText(name: string) {
            const resource = byName.get(name);
            return resource ? textDecoder()(fromBase64(resource.base64)) : null;
        },
        getResourceURL(name: string) {
            const resource = byName.get(name);
            return resource ? `data:${resource.mimeType};base64,${resource.base64}` : null;
        },
        // eslint-disable-next-line no-console -- Writing to the page's console is all that GM_log is for.
        log: console.log.bind(console),
    };
}
