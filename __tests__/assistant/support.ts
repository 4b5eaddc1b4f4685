import { createNanoEvents } from 'nanoevents';
import { NodeHttp } from '../../dev/host/http';
import { createKeyValues } from '../../dev/host/keyValues';
import { Sqlite } from '../../dev/host/sqlite';
import { createAssistant } from '../../src/runtime/assistant';
import { scratchFolder } from '../support/files';
import { openStorage } from '../support/openStorage';

export const sse = (...events) => events.map(event => `data: ${JSON.stringify(event)}\n\n`).join('');
export const delta = (content, finish_reason = null) => ({ choices: [{ delta: { content }, finish_reason }] });

/** The real assistant, on real SQLite and HTTP. */
export async function openAssistant(sites, folder = scratchFolder()) {
    const { storage, database } = await openStorage(folder);
    const time = { now: 1000 };
    const services = {
        http: new NodeHttp({ sitesPort: sites.port, loopbackOnly: true }),
        secrets: createKeyValues(new Sqlite(folder).open('keystore.db')),
        clock: { now: () => time.now },
        scheduler: {
            after(milliseconds, task) {
                const timer = setTimeout(task, milliseconds);
                return () => clearTimeout(timer);
            },
        },
    };
    const pages = { events: createNanoEvents() };
    const assistant = createAssistant(services, storage.assistant, pages);
    await assistant.load();
    return { ...assistant, ...services, pages, time, folder, database };
}
