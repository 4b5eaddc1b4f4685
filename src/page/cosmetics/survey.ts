import { watchElements } from '../watchElements';

// Looking it up on each of a page's many kinds of element costs more than the call.
const { getAttribute } = Element.prototype;

/**
 * Reports each `.class` and `#id` of the document once, as it appears. That is before the next paint, so what is
 * hidden in answer is never seen. Returns how to stop.
 */
export function surveyNames(report: (names: string[]) => void): () => void {
    const seen = new Set<string>();
    const seenClassLists = new Set<string>();
    let fresh: string[] = [];

    function note(name: string): void {
        if (!seen.has(name)) {
            seen.add(name);
            fresh.push(name);
        }
    }

    function read(element: Element): void {
        const id = getAttribute.call(element, 'id');
        const classes = getAttribute.call(element, 'class');
        if (id) {
            note(`#${id}`);
        }
        if (classes && !seenClassLists.has(classes)) {
            seenClassLists.add(classes);
            classes.match(/\S+/g)?.forEach(name => note(`.${name}`));
        }
    }

    function flush(): void {
        report(fresh);
        fresh = [];
    }

    return watchElements('[id],[class]', ['id', 'class'], read, flush);
}
