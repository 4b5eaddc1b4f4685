import type { Grant } from './grants';
import type { RunAt } from './header';
import type { Scope } from './patterns';

/** The function by which scripts reach their runtime in a frame. It is gone before the page's own code runs. */
export const INTAKE_NAME = 'winnowScripts';

/** A key with its value as JSON, or with null if it was deleted. */
export type ValueChange = [key: string, json: string | null];

export interface ValueUpdate {
    /** Counts the changes to a script's values since the app started. */
    revision: number;
    changes: ValueChange[];
}

/** Lets a script start. It is registered apart from the code, which is large and may not parse. */
export interface Ticket {
    /** Pairs it with its code. Scripts start in this order. */
    serial: number;
    token: string;
    scope: Scope;
    /** All of the values, for a script that starts too early to ask for them. */
    values: ValueUpdate | null;
}

/** What comes along with a script's code. */
export interface Manifest {
    serial: number;
    name: string;
    runAt: RunAt;
    grants: Grant[];
    usesValues: boolean;
    isSandboxed: boolean;
    resources: { name: string; mimeType: string; base64: string }[];
    /** `GM_info`. */
    info: object;
}

/** Takes the names that a script sees as globals, and gives the script as a function. */
export type ScriptBody = (globals: object) => () => Promise<unknown>;

export interface ResponseHead {
    status: number;
    url: string;
    /** As XMLHttpRequest gives them, one to a line. */
    headers: string;
    contentType: string;
    /** 0 where it is not known. */
    size: number;
}

/** How a script's code shows in a stack trace. */
export function fileNameOf(serial: number): string {
    return `userscript-${serial}.js`;
}
