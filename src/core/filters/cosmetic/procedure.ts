import type { Problem } from '../problems';
import { OPERATORS } from './operators';
import type { Step } from './protocol';
import { selectorProblem } from './selector';
import { type Call, isCombinator, type Part } from './selectorParts';

/** Where a chain begins: at the document, among an element's relatives as in `:has`, or at the element itself. */
type Start = 'document' | 'relatives' | 'self';

const HAS = /^(has|-abp-has|if)$/;

/** The part as the web view would read it, or null if it needs a script. CSS allows no `:has` within a `:has`. */
function cssOfPart(part: Part, isInHas: boolean = false): string | null {
    if (typeof part === 'string') {
        return part;
    }
    const isHas = HAS.test(part.name);
    if (OPERATORS.has(part.name) || part.name === 'if-not' || (isHas && isInHas)) {
        return null;
    }
    const argument = part.list ? cssOf(part.list, isInHas || isHas) : part.argument;
    return argument === null ? null : `:${isHas ? 'has' : part.name}(${argument})`;
}

export function cssOf(list: Part[][], isInHas: boolean = false): string | null {
    const pieces = list.map(parts => parts.map(part => cssOfPart(part, isInHas)));
    return pieces.some(each => each.includes(null)) ? null : pieces.map(each => each.join('')).join(', ');
}

/** Whether a step asks about the page, and so needs no element. */
function isAboutPage(step: Step): boolean {
    return step.op === 'not' ? step.chains.flat().every(isAboutPage) : step.op === 'path' || step.op === 'media';
}

function staysPut({ op }: Step): boolean {
    return !/^(find|closest|shadow|xpath|up|others)$/.test(op);
}

/** Turns selectors into steps, and remembers the first thing that was wrong with them. */
class ChainBuilder {
    problem: Problem | null = null;

    chain(parts: Part[], start: Start): Step[] {
        const steps: Step[] = [];
        let place = start;
        let css: string[] = [];
        for (const part of parts) {
            const piece = cssOfPart(part);
            if (piece !== null) {
                css.push(piece);
                continue;
            }
            const next = this.operator(part as Call);
            const keepsDocument = place === 'document' && css.length === 0;
            const needsElement = keepsDocument && !next.every(step => isAboutPage(step) || step.op === 'xpath');
            if (needsElement || isCombinator(css[css.length - 1])) {
                css.push('*');
            }
            steps.push(...this.plain(css, place), ...next);
            place = keepsDocument && next.every(isAboutPage) ? 'document' : 'self';
            css = [];
        }
        return [...steps, ...this.plain(css, place)];
    }

    private operator({ name, argument, list }: Call): Step[] {
        if (!list) {
            return OPERATORS.get(name)?.(argument) ?? this.refuse('selector');
        }
        if (HAS.test(name) || name === 'if-not') {
            const chains = list.map(parts => this.chain(parts, 'relatives'));
            return [{ op: name === 'if-not' ? 'not' : 'has', chains }];
        }
        const chains = list.map(parts => this.chain(parts, 'self'));
        if (name !== 'not') {
            return chains.flat().every(staysPut) ? [{ op: 'has', chains }] : this.refuse('unsupported');
        }
        // AdGuard tests the element itself and uBlock Origin its descendants. Sparing both hides no more than either.
        const below = chains.flatMap(([first, ...rest]): Step[][] =>
            first?.op === 'matches' ? [[{ op: 'find', selector: first.selector }, ...rest]] : [],
        );
        return [{ op: 'not', chains: [...chains, ...below] }];
    }

    private plain(css: string[], place: Start): Step[] {
        const combinator = css.findIndex(isCombinator);
        const ownLength = place !== 'self' ? 0 : combinator < 0 ? css.length : combinator;
        const own = css.slice(0, ownLength).join('');
        const beyond = css.slice(ownLength).join('').trim();
        const steps: Step[] = [];
        if (own) {
            this.problem ??= selectorProblem(own);
            steps.push({ op: 'matches', selector: own });
        }
        if (beyond) {
            this.problem ??= selectorProblem(place === 'document' ? beyond : `a ${beyond}`);
            steps.push({ op: 'find', selector: beyond });
        }
        return steps;
    }

    private refuse(problem: Problem): Step[] {
        this.problem ??= problem;
        return [];
    }
}

/** The steps that find what a selector list with operators means. */
export function chainsOf(list: Part[][]): Step[][] | Problem {
    // In `a, b:others()` the operator takes all that stands before it.
    const before = list.length > 1 ? cssOf(list.slice(0, -1)) : null;
    const builder = new ChainBuilder();
    const chains = (before === null ? list : [[`${before}, `, ...list[list.length - 1]]]).map(parts =>
        builder.chain(parts, 'document'),
    );
    return builder.problem ?? (chains.some(steps => steps.every(isAboutPage)) ? 'selector' : chains);
}
