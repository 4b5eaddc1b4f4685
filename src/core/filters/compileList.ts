import type { Work } from '../work';
import { CosmeticCompiler } from './cosmetic/compile';
import { parseCosmeticRule } from './cosmetic/rule';
import { Conditions, isInclude, type Platform } from './directives';
import { NetworkCompiler } from './network/compile';
import { hostsOnLine } from './network/hostLines';
import type { Problem, SkippedLine } from './problems';
import type { Snapshot } from './snapshot';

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

// Three in four lines are of these two shapes.
const HOST_RULE = /^\|\|[a-z\d][a-z\d.-]*[a-z\d]\^$/;
const NAME_RULE = /^##[.#][a-zA-Z_][\w-]*$/;
const COMMENT = /^(!|\[[a-z].*\]$|#+(\s|$)|#[^#@?$%]|####)/i;
const TITLE = /^[!#]\s*Title\s*:\s*(.{1,100})/i;

class ListReader {
    readonly network: NetworkCompiler;
    readonly cosmetic = new CosmeticCompiler();
    readonly skipped: SkippedLine[] = [];
    title: string | null = null;
    ruleCount = 0;
    private linesRead = 0;
    private readonly conditions: Conditions;

    constructor(readonly options: CompileOptions) {
        this.network = new NetworkCompiler(options.trusted);
        this.conditions = new Conditions(options.platform);
    }

    read(lines: string[]): void {
        const { conditions } = this;
        for (let i = 0; i < lines.length; i++) {
            const line = lines[i].trim();
            if (!conditions.hold) {
                conditions.read(line);
            } else if (line.length > LINE_LIMIT) {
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
            // The fetch has replaced each one that may be followed.
            if (isInclude(line)) {
                this.count('unsupported', i);
            }
            this.title ??= TITLE.exec(line)?.[1] ?? null;
            this.conditions.read(line);
            return;
        }
        const hosts = '|/#@'.includes(line[0]) ? null : hostsOnLine(line);
        if (hosts === null) {
            this.readRule(line, i);
        } else if (typeof hosts === 'string') {
            this.count(hosts, i);
        } else {
            hosts.forEach(host => this.network.addHostRule(`||${host}^`));
            this.ruleCount += hosts.length;
        }
    }

    private readRule(line: string, i: number): void {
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
