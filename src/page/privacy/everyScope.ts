import { filterResult, type Scope } from './replace';

/** Guards this frame, and each that it reaches into. A web view may run no script in a frame that is still blank. */
export function inEveryScope(guard: (scope: Scope) => void): void {
    const guarded = new WeakSet<object>();

    function enter(view: object | null): void {
        // Null for a frame of another origin, and new for each document.
        const identity = view && Object.getPrototypeOf(view);
        if (!identity || guarded.has(identity)) {
            return;
        }
        const scope = view as Scope;
        guarded.add(identity);
        guard(scope);
        filterResult(scope, 'open', throughWindow);
        for (const { prototype } of [scope.HTMLIFrameElement, scope.HTMLFrameElement, scope.HTMLObjectElement]) {
            filterResult(prototype, 'contentWindow', throughWindow);
            filterResult(prototype, 'contentDocument', throughDocument);
        }
    }

    function throughWindow(view: Window): Window {
        enter(view);
        return view;
    }

    function throughDocument(inner: Document): Document {
        enter(inner.defaultView);
        return inner;
    }

    enter(window);
}
