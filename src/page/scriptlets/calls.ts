import { toRegExp } from '../../core/filters/cosmetic/textPattern';
import { isHolder, later, listen, textOf } from './builtIns';
import { constantOf } from './constants';
import { matching, matchingOrNot } from './matching';
import type { Scriptlet } from './scriptlet';
import { trap } from './traps';
import { locate, wrap } from './wrap';

/** An object whose every method exists, and does nothing. */
function inert(known: object, result?: unknown): object {
    return new Proxy(known, {
        get: (target, key) => (key in target || key === 'then' ? target[key as keyof object] : () => result),
    });
}

function isTarget(target: unknown, selector: string): boolean {
    if (selector === 'window' || selector === 'document') {
        return (target ?? window) === window[selector];
    }
    return selector === '' || (target instanceof Element && target.matches(selector));
}

export const preventListener: Scriptlet = ([type, pattern], { elements = '' }) => {
    const [isType, isListener] = [matching(type, true), matching(pattern)];
    // With no argument at all, other blockers only log the calls.
    if (type + pattern === '') {
        return;
    }
    wrap('EventTarget.prototype.addEventListener', ({ self, args: [name, listener], proceed }) => {
        const handler = isHolder(listener) ? (listener.handleEvent ?? listener) : listener;
        return isType(name) && isListener(handler) && isTarget(self, elements) ? undefined : proceed();
    });
};

/** With a number of seconds, the page is given a decoy that seems to stay open for that long. */
export const preventWindowOpen: Scriptlet = ([pattern, seconds]) => {
    const matches = matchingOrNot(pattern);
    wrap('open', ({ args, proceed }) => {
        if (!matches(args.map(textOf).join(' '))) {
            return proceed();
        }
        if (seconds === '') {
            return null;
        }
        const decoy = { closed: false, opener: window, document: inert({}), location: inert({ href: args[0] }) };
        later(() => (decoy.closed = true), Number(seconds) * 1000);
        return inert(decoy);
    });
};

export const preventEval: Scriptlet = ([pattern = '']) => {
    const matches = matchingOrNot(pattern);
    wrap('eval', ({ args, proceed }) => (matches(args[0]) ? undefined : proceed()));
};

export const preventPeerConnections: Scriptlet = () => {
    const never = new Promise(() => {});
    for (const name of ['RTCPeerConnection', 'webkitRTCPeerConnection']) {
        wrap(name, () => inert({ createDataChannel: () => inert({}) }, never));
    }
};

export const preventInnerHtml: Scriptlet = ([selector, pattern]) => {
    const matches = matchingOrNot(pattern);
    trap(Element.prototype, 'innerHTML', { write: (html, self) => !(isTarget(self, selector) && matches(html)) });
};

export const preventNewTabLinks: Scriptlet = () =>
    listen(window, 'click', event => {
        if (event.target instanceof Element && event.target.closest('a[target]')) {
            event.preventDefault();
            event.stopPropagation();
        }
    });

export const overrideElementMethod: Scriptlet = ([path, selector, manner]) =>
    wrap(path, ({ self, proceed }) => {
        if (!isTarget(self, selector)) {
            return proceed();
        }
        if (manner === 'throw') {
            throw new ReferenceError();
        }
    });

/** Pages fetch untouched built-ins from a new blank frame. This gives such a frame the page's own. */
export const preventFrameBypass: Scriptlet = ([path, property]) =>
    wrap(path, ({ args, proceed }) => {
        const result = proceed();
        for (const frame of args) {
            const inner = frame instanceof HTMLIFrameElement && frame.contentDocument;
            if (!inner || inner.URL !== 'about:blank' || !inner.defaultView) {
                continue;
            }
            const { holder, key } = locate(property, inner.defaultView);
            if (property === '') {
                trap(frame, 'contentWindow', { read: () => window });
            } else if (holder) {
                Reflect.set(holder, key, locate(property).holder?.[key]);
            }
        }
        return result;
    });

/** `replacement` is a constant, or `repl:/pattern/text/` to change a part of the argument. */
export const replaceArgument: Scriptlet = ([path, position, replacement], { condition = '' }) => {
    const matches = matching(condition);
    const [, pattern, text, flags] = /^repl:\/((?:\\.|[^/])+)\/(.*)\/([gimsu]*)$/.exec(replacement) ?? [];
    const regex = pattern === undefined ? null : new RegExp(pattern, flags);
    const constant = constantOf(replacement);
    wrap(path, ({ args, proceed }) => {
        const index = Number(position) + (position[0] === '-' ? args.length : 0);
        if (matches(args[index])) {
            args[index] = regex ? textOf(args[index]).replace(regex, text.replaceAll('\\/', '/')) : constant;
        }
        return proceed();
    });
};

export const replaceResult: Scriptlet = ([path, pattern, replacement], { condition = '' }) => {
    const [regex, matches] = [toRegExp(pattern), matching(condition)];
    const text = replacement.startsWith('json:') ? textOf(constantOf(replacement)) : replacement;
    wrap(path, ({ proceed }) => {
        const result = proceed();
        return typeof result === 'string' && pattern !== '' && matches(result) ? result.replace(regex, text) : result;
    });
};
