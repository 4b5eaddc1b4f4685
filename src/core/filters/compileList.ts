import type { Work } from '../work';
import { CosmeticCompiler } from './cosmetic/compile';
import { parseCosmeticRule } from './cosmetic/rule';
import { NetworkCompiler } from './network/compile';
import type { Problem, SkippedLine } from './problems';
import type { Snapshot } from './snapshot';

export type Platform = 'chromium' | 'webkit';

export interface CompileOptions {
    /** Whether the list may use the rules that can do harm: `trusted-*` scriptlets and `urlskip`. */
    trusted: boolean;
    /** Decides the list's `!#if` sections. */
    platform: Platform;
}

export interface CompiledList {
    snapshot: Snapshot;
    /** From the list's `! Title:` line. */
    title: string | null;
    ruleCount: number;
    skipped: SkippedLine[];
}

const UNTRUSTED: CompileOptions = { trusted: false, platform: 'chromium' };
const CHARACTERS_PER_STEP = 8192;
/** The longest rule of the public lists, which names over a thousand sites, is well under this. */
const LINE_LIMIT = 100_000;

const HOST_RULE = /^\|\|[a-z\d][a-z\d.-]*[a-z\d]\^$/;
const NAME_RULE = /^##[.#][a-zA-Z_][\w-]*$/;
const COMMENT = /^(!|\[[a-z].*\]$|#(\s|#*$|[^#@?$%])|####)/i;
const TITLE = /^[!#]\s*Title\s*:\s*(.{1,100})/i;

class ListReader {
    readonly network = new NetworkCompiler();
    readonly cosmetic = new CosmeticCompiler();
    readonly skipped: SkippedLine[] = [];
    title: string | null = null;
    ruleCount = 0;
    private linesRead = 0;

    constructor(readonly options: CompileOptions) {}

    read(lines: string[]): void {
        for (let i = 0; i < lines.length; i++) {
            const line = lines[i].trim();
            // Three in four lines are of these two shapes.
            if (line.length > LINE_LIMIT) {
                this.count('tooLong', i);
            } else if (HOST_RULE.test(line)) {
                this.network.addHostRule(line);
                this.ruleCount++;
            } else if (NAME_RULE.test(line)) {
                this.cosmetic.addName(line.slice(2));
                this.ruleCount++;
            } else {
                this.readOther(line, i);
            }
        }
        this.linesRead += lines.length;
    }

    private readOther(line: string, i: number): void {
        if (line === '' || COMMENT.test(line)) {
            this.title ??= TITLE.exec(line)?.[1] ?? null;
            return;
        }
        const cosmetic =
            line.includes('#') || line.includes('$$') ? parseCosmeticRule(line, this.options.trusted) : null;
        if (cosmetic === null || typeof cosmetic === 'string') {
            this.count(cosmetic ?? this.network.add(line), i);
        } else {
            this.cosmetic.add(cosmetic);
            this.ruleCount++;
        }
    }

    private count(problem: Problem | null, i: number): void {
        if (problem) {
            this.skipped.push({ line: this.linesRead + i + 1, problem });
        } else {
            this.ruleCount++;
        }
    }
}

/** Compiles the text of a filter list. A line that is not understood in full is skipped, and reported. */
export function* compileList(text: string, options: CompileOptions = UNTRUSTED): Work<CompiledList> {
    const reader = new ListReader(options);
    const lineEnd = text.includes('\n') ? '\n' : '\r';
    for (let start = 0; start < text.length;) {
        const found = text.indexOf(lineEnd, start + CHARACTERS_PER_STEP);
        const end = found < 0 ? text.length : found;
        const block = text.slice(start, text[end - 1] === '\r' && lineEnd === '\n' ? end - 1 : end);
        reader.read(block.includes('\r') ? block.split(/\r\n?|\n/) : block.split('\n'));
        start = end + 1;
        yield;
    }
    const snapshot = { ...(yield* reader.network.build()), ...(yield* reader.cosmetic.build()) };
    return { snapshot, title: reader.title, ruleCount: reader.ruleCount, skipped: reader.skipped };
}
