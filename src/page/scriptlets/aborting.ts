import { listen } from './builtIns';
import { describeCallers, matching, matchingOrNot } from './matching';
import type { Scriptlet } from './scriptlet';
import { onHolder, trap } from './traps';

/** Gives a function that ends the running script, with an error that the page's error handlers never see. */
function aborter(): () => never {
    const token = Math.random().toString(36).slice(2);
    listen(window, 'error', event => {
        if ((event as ErrorEvent).message?.includes(token)) {
            event.preventDefault();
            event.stopImmediatePropagation();
        }
    });
    return () => {
        throw new ReferenceError(token);
    };
}

/** Aborts a script that reads or writes the property while `isUnwanted` holds. */
function abortWhen(path: string, isUnwanted: () => boolean, sealed: boolean = false): void {
    const abort = aborter();
    // The test may itself use the property that it guards.
    let isTesting = false;
    function check<Value>(value: Value): Value {
        if (!isTesting) {
            isTesting = true;
            try {
                return isUnwanted() ? abort() : value;
            } finally {
                isTesting = false;
            }
        }
        return value;
    }
    onHolder(path, (holder, key) =>
        trap(holder, key, { read: value => check(value), write: () => check(true), sealed }),
    );
}

function sourceOf({ src, textContent }: HTMLScriptElement): string {
    const [, encoding, data] = /^data:[^,]*?(;base64)?,(.*)$/s.exec(src) ?? [];
    return data === undefined ? textContent : encoding ? atob(unescape(data)) : unescape(data);
}

export const abortOnRead: Scriptlet = ([path]) => {
    const read = aborter();
    onHolder(path, (holder, key) => trap(holder, key, { read, sealed: true }));
};

export const abortOnWrite: Scriptlet = ([path]) => {
    const write = aborter();
    onHolder(path, (holder, key) => trap(holder, key, { write, sealed: true }));
};

export const abortCurrentScript: Scriptlet = ([path, text, address]) => {
    const [hasText, hasAddress] = [matching(text), matching(address)];
    const ours = document.currentScript;
    function isUnwanted(): boolean {
        const script = document.currentScript;
        return (
            script instanceof HTMLScriptElement &&
            script !== ours &&
            hasAddress(script.src) &&
            hasText(sourceOf(script))
        );
    }
    abortWhen(path, isUnwanted, text + address === '');
};

export const abortOnStackTrace: Scriptlet = ([path, pattern]) => {
    const matches = matchingOrNot(pattern);
    // This test, `check`, the trap's hook and its accessor.
    const ownFrames = 4;
    abortWhen(path, () => matches(describeCallers(ownFrames)));
};
