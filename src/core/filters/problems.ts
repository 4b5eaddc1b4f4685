/** Why a line was skipped. */
export type Problem =
    'option' | 'domain' | 'pattern' | 'selector' | 'scriptlet' | 'untrusted' | 'unsupported' | 'tooLong';

export interface SkippedLine {
    /** Counted from 1. */
    line: number;
    problem: Problem;
}
