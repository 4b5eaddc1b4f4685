import { parseScope, type Scope } from '../hosts';
import type { Problem } from '../problems';
import { selectorProblem } from './selector';

export interface CosmeticRule {
    scope: Scope;
    isException: boolean;
    selector: string;
}

const MARKER = /^[^#|$^]*(#@?[?$%]{0,2}#|\$@?\$)/;
const EVERYWHERE: Scope = { only: [], except: [] };

/** Null if the line is not a cosmetic rule at all. */
export function parseCosmeticRule(line: string): CosmeticRule | Problem | null {
    const match = MARKER.exec(line);
    if (!match) {
        return /#@?[?$%]{0,2}#/.test(line) && line[0] !== '|' && line[0] !== '@' ? 'unsupported' : null;
    }
    const marker = match[1];
    const hosts = line.slice(0, match[0].length - marker.length);
    const selector = line.slice(match[0].length).trim();
    if (/[$%]/.test(marker) || selector[0] === '^' || selector.startsWith('+js(')) {
        return 'unsupported';
    }
    const scope = hosts === '' || hosts === '*' ? EVERYWHERE : parseScope(hosts, ',');
    if (!scope) {
        return 'domain';
    }
    return selectorProblem(selector) ?? { scope, isException: marker[1] === '@', selector };
}
