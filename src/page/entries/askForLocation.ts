import { openBridge } from '../bridge';
import { inEveryScope } from '../privacy/everyScope';
import { replace } from '../privacy/replace';

const REFUSAL = {
    code: 1,
    message: 'User denied Geolocation',
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
};
const IS_HELD = Symbol.for('askForLocation');

const bridge = openBridge();

function whenAllowed(onError: unknown, locate: () => unknown): void {
    bridge.send('permissions.location', null, ({ result }) =>
        result === true ? locate() : typeof onError === 'function' && onError(REFUSAL),
    );
}

inEveryScope(scope => {
    const prototype = scope.Geolocation?.prototype;
    // A frame's own script and its parent's would each put the question.
    if (!prototype || Object.hasOwn(prototype, IS_HELD)) {
        return;
    }
    Object.defineProperty(prototype, IS_HELD, {});
    /** The web view's id for each of ours, once it has one. */
    const watches = new Map<unknown, unknown>();
    let lastId = 0;

    replace(prototype, 'getCurrentPosition', (locate, args) => whenAllowed(args[1], () => locate(...args)));
    replace(prototype, 'watchPosition', (watch, args) => {
        const id = ++lastId;
        watches.set(id, 0);
        whenAllowed(args[1], () => watches.has(id) && watches.set(id, watch(...args)));
        return id;
    });
    replace(prototype, 'clearWatch', (clear, [id]) => {
        clear(watches.get(id) ?? 0);
        watches.delete(id);
    });
});
