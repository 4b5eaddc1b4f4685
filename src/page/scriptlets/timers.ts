import { matching, matchingOrNot } from './matching';
import type { Scriptlet } from './scriptlet';
import { wrap } from './wrap';

const USUAL_DELAY = 1000;
const BOOST = { usual: 0.05, least: 0.001, most: 50 };

/** Reads `500`, `100-900`, `100-`, `-900`, or any of them after a `!`. */
function delayMatching(range: string): (delay: number) => boolean {
    const isNegated = range[0] === '!';
    const [least, most = least] = range.replace('!', '').split('-');
    return delay => (delay >= Number(least) && delay <= Number(most || Infinity)) !== isNegated;
}

/** The timer is still set, so that the page gets a real id for it. */
export function preventTimer(name: string): Scriptlet {
    return ([pattern, range = '']) => {
        const [isCallback, isDelay] = [matchingOrNot(pattern), delayMatching(range)];
        // With no argument at all, other blockers only log the calls.
        if (pattern + range === '') {
            return;
        }
        wrap(name, ({ args, proceed }) => {
            if (isDelay(Math.max(Number(args[1]) || 0, 0)) && isCallback(args[0])) {
                args[0] = () => {};
            }
            return proceed();
        });
    };
}

export function adjustTimer(name: string): Scriptlet {
    return ([pattern, delay, boost]) => {
        const isCallback = matching(pattern);
        const factor = Math.min(Math.max(Number(boost || BOOST.usual), BOOST.least), BOOST.most);
        wrap(name, ({ args, proceed }) => {
            if ((delay === '*' || Number(args[1]) === Number(delay || USUAL_DELAY)) && isCallback(args[0])) {
                args[1] = Number(args[1]) * factor;
            }
            return proceed();
        });
    };
}
