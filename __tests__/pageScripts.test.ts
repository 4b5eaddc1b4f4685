import { createContext, runInContext } from 'node:vm';
import { guardedByOrigin } from '../src/core/originGuard';
import everyPage from '../src/generated/everyPage';

test('a page script is strict also inside its origin guard, so a page cannot reach its functions by `caller`', () => {
    const callers = [];
    const context = createContext({ note: caller => callers.push(caller) });
    runInContext(
        `Object.defineProperty(globalThis, 'MutationObserver', { get: function spy() { note(spy.caller); } })`,
        context,
    );
    // There is no document here, so it gets no further than taking its built-ins.
    expect(() => runInContext(guardedByOrigin(everyPage, ['*']), context)).toThrow('is not defined');
    expect(callers).toEqual([null]);
});

test('the script that every page gets is at most 25 KB', () => {
    expect(Buffer.byteLength(everyPage)).toBeLessThanOrEqual(25_000);
});
