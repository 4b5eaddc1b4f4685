import { toRegExp } from '../cosmetic/textPattern';

/** `keys` is null for `*`. `deep` looks at every depth, as `..` does. */
export type PathStep =
    | { type: 'keys'; keys: string[] | null; deep: boolean }
    | { type: 'test'; path: PathStep[]; negated: boolean; accepts(value: unknown): boolean };

export type JsonChange =
    | { type: 'remove' }
    | { type: 'set' | 'merge'; json: string }
    | { type: 'replace'; pattern: RegExp; replacement: string };

/** uBlock Origin's variant of JSONPath, where a `[?test]` applies to the value before it, and a change can follow. */
export interface JsonEdit {
    path: PathStep[];
    change: JsonChange;
}

const COMPARISONS: Record<string, (value: never, operand: never) => boolean> = {
    '==': (value, operand) => value === operand,
    '!=': (value, operand) => value !== operand,
    '<': (value, operand) => value < operand,
    '<=': (value, operand) => value <= operand,
    '>': (value, operand) => value > operand,
    '>=': (value, operand) => value >= operand,
    '^=': (value, operand) => String(value).startsWith(operand),
    '$=': (value, operand) => String(value).endsWith(operand),
    '*=': (value, operand) => String(value).includes(operand),
};

class PathReader {
    constructor(private rest: string) {}

    path(): PathStep[] {
        const steps: PathStep[] = [];
        this.take(/^[$@]/);
        for (let step = this.step(); step; step = this.step()) {
            steps.push(step);
        }
        return steps;
    }

    change(): JsonChange {
        if (this.rest === '') {
            return { type: 'remove' };
        }
        const replacing = this.take(/^=repl\((.+)\)$/);
        if (replacing) {
            const { regex, pattern, flags, replacement } = JSON.parse(replacing[1]);
            const compiled = regex === undefined ? toRegExp(pattern, { flags }) : new RegExp(regex, flags);
            return { type: 'replace', pattern: compiled, replacement };
        }
        const [, plus, json] = this.expect(/^(\+?)=(.+)$/);
        JSON.parse(json);
        return { type: plus ? 'merge' : 'set', json };
    }

    private step(): PathStep | null {
        const named =
            this.take(/^(\.\.?)(\*|(?:[\w-]|\$(?!=))+|(?=\[\?))/) ?? this.take(/^(\.{0,2})\[(?!\?)([^\]]+)\]/);
        if (named) {
            const [, dots, names] = named;
            const keys = names.split(',').map(name => name.trim().replace(/^(["'])(.*)\1$/, '$2'));
            return { type: 'keys', keys: names === '*' || names === '' ? null : keys, deep: dots === '..' };
        }
        const opening = this.take(/^\[\?(!?)/);
        if (!opening) {
            return null;
        }
        const test: PathStep = { type: 'test', negated: opening[1] === '!', path: this.path(), accepts: this.check() };
        this.expect(/^\]/);
        return test;
    }

    private check(): (value: unknown) => boolean {
        const regex = this.take(/^=\/(.+?)\/(i?)(?=\])/);
        if (regex) {
            const compiled = new RegExp(regex[1], regex[2]);
            return value => compiled.test(String(value));
        }
        const comparison = this.take(/^([=!^$*]=|[<>]=?)(?:'([^']*)'|("(?:\\.|[^"\\])*"|[^\]]+))/);
        if (!comparison) {
            return () => true;
        }
        const operand: unknown = comparison[2] ?? JSON.parse(comparison[3]);
        return value => COMPARISONS[comparison[1]](value as never, operand as never);
    }

    private take(shape: RegExp): RegExpExecArray | null {
        const match = shape.exec(this.rest);
        this.rest = this.rest.slice(match?.[0].length ?? 0);
        return match;
    }

    private expect(shape: RegExp): RegExpExecArray {
        const match = this.take(shape);
        if (!match) {
            throw new SyntaxError(this.rest);
        }
        return match;
    }
}

/** Null if any of it is not understood. */
export function parseJsonEdit(query: string): JsonEdit | null {
    try {
        const reader = new PathReader(query);
        const edit = { path: reader.path(), change: reader.change() };
        return edit.path.length > 0 || edit.change.type === 'merge' ? edit : null;
    } catch {
        return null;
    }
}
