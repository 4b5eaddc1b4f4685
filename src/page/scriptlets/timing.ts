import { listen } from './builtIns';

const STAGES: DocumentReadyState[] = ['loading', 'interactive', 'complete'];

/** Runs `task` once the document has come as far as `stage`, or at once if it has already. */
export function atStage(stage: DocumentReadyState, task: () => void): void {
    if (STAGES.indexOf(document.readyState) >= STAGES.indexOf(stage)) {
        task();
    } else {
        listen(document, 'readystatechange', () => document.readyState === stage && task());
    }
}

/** Runs `task` now, and before each paint that follows a change to the document. Returns how to stop. */
export function keepDoing(task: () => void): () => void {
    let isScheduled = false;
    const observer = new MutationObserver(() => {
        if (!isScheduled) {
            isScheduled = true;
            // Not at once: a page that undoes the change from an observer of its own would never get its turn back.
            requestAnimationFrame(() => {
                isScheduled = false;
                task();
                observer.takeRecords();
            });
        }
    });
    task();
    observer.observe(document, { childList: true, subtree: true, attributes: true });
    return () => observer.disconnect();
}
