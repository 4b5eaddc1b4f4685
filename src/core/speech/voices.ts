/** Codes that engines and pages spell in two ways, and the region that each Chinese script stands for. */
const SAME_AS = new Map(Object.entries({ iw: 'he', no: 'nb', tl: 'fil', cmn: 'zh', hans: 'cn', hant: 'tw' }));
/** Where a language is most spoken, if that is not the country of the same code. */
const HOME = new Map(Object.entries({ en: 'us', zh: 'cn', pt: 'br' }));

function partsOf(tag: string): string[] {
    const parts = tag.toLowerCase().split(/[-_]/);
    return parts.map(part => SAME_AS.get(part) ?? part);
}

/** Of the languages that there are voices for, the one nearest to `wanted`, or undefined if none is that language. */
export function nearestLanguage(wanted: string, spoken: string[]): string | undefined {
    const [language, ...regions] = partsOf(wanted);
    const dialects = spoken.filter(tag => partsOf(tag)[0] === language);
    const inRegion = (region: string): string | undefined => dialects.find(tag => partsOf(tag).includes(region, 1));
    return [...regions.reverse(), HOME.get(language) ?? language].map(inRegion).find(Boolean) ?? dialects[0];
}
