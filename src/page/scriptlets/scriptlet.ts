import type { ScriptletCall } from '../../core/filters/scriptlets/parse';

/** Its arguments have been checked against its signature in core/filters/scriptlets/catalogue.ts. */
export type Scriptlet = (args: string[], options: ScriptletCall['options']) => void;
