import { isInScope, patternTest } from '../../core/userscripts/patterns';
import { INTAKE_NAME, type Manifest, type ScriptBody, type Ticket } from '../../core/userscripts/protocol';
import { openFrame } from '../frame';
import { openLine } from '../userscripts/line';
import { forEach } from '../userscripts/natives';
import { type Code, prepareScript } from '../userscripts/startScript';
import { Timing } from '../userscripts/timing';

const frame = openFrame();
const tickets = new Map<number, Ticket>();
const codes = new Map<number, Code>();
const syntaxErrors: string[] = [];
const url = location.href;

function noteSyntaxError(event: ErrorEvent): void {
    syntaxErrors.push(event.message.replace(/^Uncaught /, ''));
}

/** No script runs until all have been prepared, so that none can tamper with what another is given. */
function startScripts(): void {
    // The app has the list of public suffixes, and has sent a script only to hosts that fit it.
    const fits = patternTest(url, suffix => /^([a-z]{2,3}\.)?[^.]+$/.test(suffix));
    const due = Array.from(tickets.values()).filter(({ scope }) => isInScope(scope, fits, window === top));
    const timing = new Timing();
    const starters = due
        .sort((a, b) => a.serial - b.serial)
        .map(ticket => {
            const [line, code] = [openLine(ticket.token), codes.get(ticket.serial)];
            const [only, second] = syntaxErrors.filter(message => message.startsWith('SyntaxError'));
            return code
                ? prepareScript(line, ticket, code, timing)
                : () => line.report(only && !second ? only : 'SyntaxError');
        });
    forEach(starters, start => start());
}

Reflect.set(globalThis, INTAKE_NAME, {
    ticket: (ticket: Ticket) => tickets.set(ticket.serial, ticket),
    code: (manifest: Manifest, body: ScriptBody) => codes.set(manifest.serial, { manifest, body }),
});
addEventListener('error', noteSyntaxError);
frame.onStart(() => {
    Reflect.deleteProperty(globalThis, INTAKE_NAME);
    removeEventListener('error', noteSyntaxError);
    startScripts();
});
