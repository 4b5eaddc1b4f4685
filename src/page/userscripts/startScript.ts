import { fileNameOf, type Manifest, type ScriptBody, type Ticket } from '../../core/userscripts/protocol';
import { globalsFor } from './api';
import { Menu } from './api/menu';
import type { Line } from './line';
import { apply } from './natives';
import { exchangeRevision } from './revisionMark';
import { createSandbox } from './sandbox';
import type { Timing } from './timing';
import { ValueStore } from './valueStore';

export interface Code {
    manifest: Manifest;
    body: ScriptBody;
}

/** What a script throws later, in a timer or a listener, is told from the page's errors by its stack. */
function reportLaterErrors(line: Line, serial: number): void {
    const report = (error?: Error): unknown => String(error?.stack).includes(fileNameOf(serial)) && line.report(error);
    addEventListener('error', event => report(event.error));
    addEventListener('unhandledrejection', event => report(event.reason));
}

/** Builds all that a script is given while the built-ins are still untouched, and runs it when its time comes. */
export function prepareScript(line: Line, ticket: Ticket, { manifest, body }: Code, timing: Timing): () => void {
    const { runAt, serial } = manifest;
    const store = manifest.usesValues ? new ValueStore(line, ticket.values) : null;
    const menu = new Menu(line);
    const globals = globalsFor({ line, manifest, store, menu });
    const self = manifest.isSandboxed ? createSandbox(globals) : window;
    const script = body(globals);
    let hasRun = false;

    function run(): void {
        const start = (): unknown => apply(script, self, []).catch(line.report);
        if (runAt === 'document-start') {
            start();
        } else {
            timing.replayingMissed(start);
        }
    }

    function schedule(): void {
        if (runAt === 'context-menu') {
            menu.register(manifest.name, run);
            return;
        }
        timing.at(runAt, () => {
            // A page that has replaced a timer is handed this function.
            if (!hasRun) {
                hasRun = true;
                run();
            }
        });
    }

    reportLaterErrors(line, serial);
    if (!store) {
        return schedule;
    }
    const isCurrent = ticket.values && exchangeRevision(serial, () => store.leastRevision) <= ticket.values.revision;
    line.onReturn(() => store.refresh());
    store.refresh(isCurrent ? undefined : schedule);
    return isCurrent ? schedule : () => {};
}
