import { hasOwn, parse } from './builtIns';
import type { Scriptlet } from './scriptlet';
import { atStage } from './timing';
import { onHolder, trap } from './traps';

const STAGE_NAMES: Record<string, DocumentReadyState | undefined> = {
    2: 'interactive',
    end: 'interactive',
    interactive: 'interactive',
    3: 'complete',
    idle: 'complete',
    complete: 'complete',
};

/** The value that a list means by `text`. Anything but a keyword or a number comes from a trusted list. */
export function constantOf(text: string): unknown {
    const keywords: Record<string, unknown> = {
        undefined,
        "''": '',
        emptyStr: '',
        emptyArr: [],
        emptyObj: {},
        noopFunc: function () {},
        noopCallbackFunc: () => () => {},
        trueFunc: () => true,
        falseFunc: () => false,
        throwFunc() {
            throw new Error();
        },
        noopPromiseResolve: async () => new Response('{}'),
        noopPromiseReject: () => Promise.reject(),
    };
    if (hasOwn(keywords, text)) {
        return keywords[text];
    }
    if (text.startsWith('json:')) {
        return parse(text.slice('json:'.length));
    }
    try {
        const parsed = parse(text);
        return text[0] === '{' && 'value' in parsed ? parsed.value : parsed;
    } catch {
        return text;
    }
}

export const setConstant: Scriptlet = ([path, text], { runAt = '' }) => {
    const constant = constantOf(text);
    // Where the page stores another type of value, the rule was written for some other property of that name.
    let hasYielded = false;
    function yieldsTo(value: unknown): boolean {
        const areBothSet = (value ?? null) !== null && (constant ?? null) !== null;
        hasYielded ||= areBothSet && typeof value !== typeof constant;
        return hasYielded;
    }
    const read = (value: unknown): unknown => (hasYielded ? value : constant);
    atStage(STAGE_NAMES[runAt] ?? 'loading', () =>
        onHolder(path, (holder, key) => trap(holder, key, { read, write: yieldsTo, sealed: true })),
    );
};

function pin(values: Record<string, unknown>): void {
    for (const [key, value] of Object.entries(values)) {
        trap(window, key, { read: () => value, sealed: true });
    }
}

export const fakePopAds: Scriptlet = () => pin({ PopAds: {}, popns: {} });

/** Stands in for the detector library that goes by these names, and always finds no blocker. */
export const fakeDetector: Scriptlet = () => {
    class Detector {
        options = { set: () => this, get: () => this };
        check = (): boolean => true;
        clearEvent = (): this => this;
        emitEvent = (): this => this;
        setOption = (): this => this;
        onDetected = (): this => this;
        onNotDetected = (listener: () => void): this => this.on(false, listener);
        on(isDetected: boolean, listener: () => void): this {
            if (!isDetected) {
                listener();
            }
            return this;
        }
    }
    const detector = new Detector();
    pin({ FuckAdBlock: Detector, BlockAdBlock: Detector, SniffAdBlock: Detector });
    pin({ fuckAdBlock: detector, blockAdBlock: detector, sniffAdBlock: detector });
};
