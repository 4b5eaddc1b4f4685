import { hasName } from '../../core/filters/cosmetic/nameTable';
import type { GenericHiding, Hiding, RunProcedures, Tally } from '../../core/filters/cosmetic/protocol';
import { HidingSheet } from './hidingSheet';
import { surveyNames } from './survey';

export interface AppliedHiding {
    tally(): Tally;
    undo(): void;
}

function countOf(selector: string): number {
    try {
        return document.querySelectorAll(selector.replace(/::?(before|after)\b/g, '')).length;
    } catch {
        return 0;
    }
}

export function applyHiding(hiding: Hiding, generic?: GenericHiding, runProcedures?: RunProcedures): AppliedHiding {
    const { styles, procedures, usesGeneric } = hiding;
    const exceptions = new Set(hiding.exceptions);
    const { tables = [], selectors: everywhere = [] } = (usesGeneric && generic) || {};
    const selectors = everywhere.filter(selector => !exceptions.has(selector)).concat(hiding.selectors);
    // Two sheets, since a change to one has the web view index all of its rules again.
    const fixed = new HidingSheet();
    const growing = new HidingSheet();
    const foundNames: string[] = [];
    const isListed = (name: string): boolean => tables.some(table => hasName(table, name)) && !exceptions.has(name);

    fixed.hide(selectors);
    styles.forEach(({ selector, style }) => fixed.style(selector, style));
    const running = procedures.length > 0 ? runProcedures?.(procedures, fixed.style.bind(fixed)) : undefined;
    const stopSurvey = surveyNames(names => {
        const listed = names.filter(isListed);
        foundNames.push(...listed);
        fixed.keepAdopted();
        growing.hide(listed);
    });

    return {
        tally: () => [
            ...Array.from(new Set([...selectors, ...foundNames]), (key): Tally[0] => [key, countOf(key)]),
            ...styles.map(({ key, selector }): Tally[0] => [key, countOf(selector)]),
            ...(running?.tally() ?? []),
        ],
        undo() {
            stopSurvey();
            running?.stop();
            fixed.clear();
            growing.clear();
        },
    };
}
