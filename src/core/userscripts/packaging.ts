import { grantsOf, powersOf } from './grants';
import { fileNameOf, INTAKE_NAME, type Manifest, type Ticket } from './protocol';
import type { Code } from './script';

const HANDLER = { scriptHandler: 'Winnow', version: '1.0' };

function manifestOf({ header, assets }: Code, serial: number, isIncognito: boolean): Manifest {
    const { name, namespace, version, description, author, matches, includes, excludes, resources, runAt } = header;
    const script = {
        ...{ name, namespace, version, description, author, matches, includes, excludes, resources, runAt },
        'run-at': runAt,
        grant: header.grants,
        connects: header.connects,
        noframes: header.scope.noFrames,
        updateURL: header.updateUrl,
        downloadURL: header.downloadUrl,
    };
    return {
        serial,
        name,
        runAt,
        grants: grantsOf(header.grants),
        usesValues: powersOf(header.grants).includes('values'),
        isSandboxed: !header.grants.includes('none'),
        resources: assets.resources,
        info: { ...HANDLER, script, scriptMetaStr: header.text, isIncognito },
    };
}

function asArgument(data: unknown): string {
    return `JSON.parse(${JSON.stringify(JSON.stringify(data))})`;
}

/**
 * Code that closed our braces would run outside its own sites. Here it would first have to close a random run of
 * brackets, and one wrong guess is a syntax error.
 */
function fenced(expression: string, randomHex: string): string {
    return Array.from(randomHex).reduce((inner, digit) => (digit < '8' ? `(${inner})` : `[${inner}][0]`), expression);
}

/**
 * A script and what it requires as one function, which needs neither `eval` nor a script element, so no policy of
 * the page stops it. The semicolons keep a library's "use strict" from holding for the rest.
 */
export function packageCode(code: Code, serial: number, incognito: boolean, randomHex: string): string {
    const requires = code.assets.requires.map(library => `${library}\n;`).join('');
    const body = fenced(`async function () {;${requires}return (async () => {${code.source}\n})();}`, randomHex);
    const manifest = asArgument(manifestOf(code, serial, incognito));
    const call = `globalThis.${INTAKE_NAME}?.code(${manifest}, function () { with (arguments[0]) return ${body}; });`;
    return `${call}\n//# sourceURL=${fileNameOf(serial)}`;
}

export function packageTicket(ticket: Ticket): string {
    return `globalThis.${INTAKE_NAME}?.ticket(${asArgument(ticket)});`;
}
