/** A page full of ads brings on new suspects without end, so they are taken in only so often. */
const WIDENING_LIMIT = 3;

/**
 * Finds the suspects that have to be suspended for a page to work, in about log2(n) trials for each. It yields those
 * to suspend for a trial, and is told whether the page then worked. `known` can grow, since a script that is let in
 * asks for more. The result is empty if the page never worked.
 */
export function* findCulprits<Suspect>(known: () => Suspect[]): Generator<Suspect[], Suspect[], boolean> {
    let candidates: Suspect[] = [];
    let rounds = 0;
    do {
        if (known().length === candidates.length || rounds++ === WIDENING_LIMIT) {
            return [];
        }
        candidates = known();
    } while (!(yield candidates));

    let culprits: Suspect[] = [];
    do {
        // The last of the shortest run of candidates that mends the page is a culprit. Any others come before it.
        let tooFew = 0;
        let enough = candidates.length;
        while (enough - tooFew > 1) {
            const half = Math.floor((tooFew + enough) / 2);
            if (yield [...culprits, ...candidates.slice(0, half)]) {
                enough = half;
            } else {
                tooFew = half;
            }
        }
        culprits = [candidates[enough - 1], ...culprits];
        candidates = candidates.slice(0, enough - 1);
    } while (candidates.length > 0 && !(yield culprits));
    return culprits;
}
