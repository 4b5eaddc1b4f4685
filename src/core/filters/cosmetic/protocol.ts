import type { NameTable } from './nameTable';

/** Each step turns one element into none, itself or others. Texts are patterns for `toRegExp`. */
export type Step =
    | { op: 'find' | 'matches' | 'closest' | 'shadow'; selector: string }
    | { op: 'has' | 'not'; chains: Step[][] }
    | { op: 'text' | 'path' | 'media' | 'xpath'; text: string }
    | { op: 'css'; pseudo: string | null; name: string; value: string }
    | { op: 'attr'; name: string; value: string }
    | { op: 'up' | 'minText'; count: number }
    | { op: 'others' };

export interface Action {
    type: 'hide' | 'style' | 'remove' | 'remove-attr' | 'remove-class';
    argument: string;
}

/** A rule that CSS cannot express, so that a script has to carry it out. */
export interface Procedure {
    chains: Step[][];
    action: Action;
    watchesAttributes: boolean;
}

/** What one frame hides. A `key` names a rule's effect, however the rule was spelt; a selector is its own key. */
export interface Hiding {
    selectors: string[];
    styles: { key: string; selector: string; style: string }[];
    procedures: (Procedure & { key: string })[];
    /** Whether `GenericHiding` applies, and which of its names and selectors do not. */
    usesGeneric: boolean;
    exceptions: string[];
}

/** What is hidden on every site. */
export interface GenericHiding {
    tables: NameTable[];
    selectors: string[];
}

export interface Versioned<Value> {
    version: string;
    value: Value;
}

/** How many elements each key has dealt with. */
export type Tally = [key: string, count: number][];

export type RunProcedures = (
    procedures: Hiding['procedures'],
    addStyle: (selector: string, style: string) => void,
) => { tally(): Tally; stop(): void };

/** A frame's cosmetic data. A part is left out where the frame has it already. */
export interface CosmeticUpdate {
    /** Null where blocking is off. */
    hiding?: Versioned<Hiding> | null;
    generic?: Versioned<GenericHiding>;
    /** The keys of all the scriptlets that the frame has been given. */
    scriptlets?: string[];
    /** The source of those that a subframe missed, and has to run by itself. */
    lateScript?: string;
}

/** A cosmetic rule that has had an effect on a page. */
export interface FiredRule {
    kind: 'element' | 'scriptlet';
    /** As its list spells it, but naming only the site that it matched by. */
    rule: string;
    listId: string;
    /** The host of the frame. */
    host: string;
    count: number;
}
