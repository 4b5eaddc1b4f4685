import { watchElements } from '../watchElements';

/**
 * Reports each `.class` and `#id` of the document once, as it appears. Observers run before the next paint, so what
 * is hidden in answer is never seen. Returns how to stop.
 */
export function surveyNames(report: (names: string[]) => void): () => void {
    const seen = new Set<string>();
    const seenClassLists = new Set<string | null>();
    let fresh: string[] = [];

    function note(name: string): void {
        if (!seen.has(name)) {
            seen.add(name);
            fresh.push(name);
        }
    }

    function read(element: Element): void {
        const id = element.getAttribute('id');
        const classes = element.getAttribute('class');
        if (id) {
            note(`#${id}`);
        }
        if (!seenClassLists.has(classes)) {
            seenClassLists.add(classes);
            element.classList.forEach(name => note(`.${name}`));
        }
    }

    function flush(): void {
        report(fresh);
        fresh = [];
    }

    return watchElements('[id],[class]', ['id', 'class'], read, flush);
}
