/** One line of the user's own rules. Comments and blank lines are kept as well. */
export interface CustomRule {
    id: string;
    text: string;
    valid: boolean;
    position: number;
    /** When it was written. A move does not count, or it would outweigh the rule's deletion on another device. */
    updatedAt: number;
}

export interface OwnRules {
    rules: CustomRule[];
    /** Of those in force: no comment, blank line or error counts. */
    ruleCount: number;
}

export const NO_OWN_RULES: OwnRules = { rules: [], ruleCount: 0 };

export function textOfRules(rules: CustomRule[]): string {
    return rules.map(rule => rule.text).join('\n');
}

/** For each line, the stored rule that it still is, if there is one. */
export function matchLines(lines: string[], stored: CustomRule[]): (CustomRule | undefined)[] {
    const byText = new Map<string, CustomRule[]>();
    for (const rule of [...stored].reverse()) {
        const alike = byText.get(rule.text) ?? [];
        alike.push(rule);
        byText.set(rule.text, alike);
    }
    return lines.map(line => byText.get(line)?.pop());
}
