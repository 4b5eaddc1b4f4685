const DATE = /^(\d{4})-(\d\d?)-(\d\d?)/;

function compareParts(a: string, b: string): number {
    const [left, right] = [a, b].map(part => part.match(/\d+|[a-z]+/g) ?? []);
    for (let i = 0; i < Math.max(left.length, right.length); i++) {
        const [x = '0', y = '0'] = [left[i], right[i]];
        const difference = Number(x) - Number(y);
        const order = Number.isNaN(difference) ? Number(x > y) - Number(x < y) : difference;
        if (order !== 0) {
            return order;
        }
    }
    return 0;
}

function split(version: string): { release: string[]; suffix: string } {
    const [release, ...suffix] = version.toLowerCase().replace(/^\D+/, '').replace(DATE, '$1.$2.$3').split('-');
    return { release: release.split('.'), suffix: suffix.join('-') };
}

/** Numbers count as numbers and missing ones as zero. A version with a `-suffix` comes before the plain one. */
export function isNewer(version: string, than: string): boolean {
    const [a, b] = [split(version), split(than)];
    for (let i = 0; i < Math.max(a.release.length, b.release.length); i++) {
        const order = compareParts(a.release[i] ?? '', b.release[i] ?? '');
        if (order !== 0) {
            return order > 0;
        }
    }
    return a.suffix === '' || b.suffix === '' ? b.suffix !== '' : compareParts(a.suffix, b.suffix) > 0;
}
