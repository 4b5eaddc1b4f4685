/** Why a line was skipped. */
export type Problem = 'option' | 'domain' | 'pattern' | 'selector' | 'unsupported' | 'tooLong';

export interface SkippedLine {
    /** Counted from 1. */
    line: number;
    problem: Problem;
}
