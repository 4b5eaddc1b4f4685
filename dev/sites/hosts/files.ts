import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { html } from 'hono/html';
import { replyTo, SampleFile, sendReply } from '../fileServer';
import { layout } from '../layout';
import type { Site } from '../startSites';

const MB = 1_000_000;
/** Of each connection, so that more of them are faster. */
const BYTES_PER_SECOND = MB;
const LINK_LIFE_MS = 20_000;

const TIMETABLE = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 300 100] /Contents 4 0 R
/Resources <</Font <</F <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>>> endobj
4 0 obj <</Length 48>> stream
BT /F 18 Tf 20 45 Td (Night ferry: 23:40) Tj ET
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;

const FILES = {
    'field-recordings.zip': { size: 120 * MB, note: 'Faster with more connections' },
    'lecture-04.mp4': { size: 40 * MB, note: 'Each connection drops after 3 MB' },
    'old-charts.tar': { size: 12 * MB, note: 'No ranges, so one connection and no resuming' },
    'map-pack.zip': { size: 200 * MB, note: 'The link lasts 20 seconds. Reload this page for a new one' },
};

export function define(site: Site): void {
    site.get('/', c => {
        const links = Object.entries(FILES).map(([name, { size, note }]) => {
            const query = name === 'map-pack.zip' ? `?until=${Date.now() + LINK_LIFE_MS}` : '';
            return html`<li><a href="/${name}${query}">${name}</a> <small>${size / MB} MB. ${note}</small></li>`;
        });
        const body = html`<h1>Island Archive</h1>
            <ul>
                <li><a href="/timetable.pdf">timetable.pdf</a> <small>A small document</small></li>
                ${links}
                <li><a id="notes" download="notes.txt">notes.txt</a> <small>Made by this page</small></li>
            </ul>
            <script>
                document.getElementById('notes').href = URL.createObjectURL(new Blob(['High tide is at 14:05.']));
            </script>`;
        return c.html(
            layout(
                'Island Archive',
                body,
                'ul { padding: 0 } li { display: grid; justify-items: start; padding: 12px 0; border-top: 1px solid #ddd } small { color: #666 }',
            ),
        );
    });
    site.get('/timetable.pdf', c =>
        c.body(TIMETABLE, 200, { 'Content-Type': 'application/pdf', 'Content-Length': String(TIMETABLE.length) }),
    );

    for (const [name, { size }] of Object.entries(FILES)) {
        site.get(`/${name}`, async c => {
            if (Number(c.req.query('until')) < Date.now()) {
                return c.text('This link has expired.', 410);
            }
            const file = new SampleFile(size, name);
            const reply =
                name === 'old-charts.tar'
                    ? replyTo({}, file, { 'accept-ranges': 'none' })
                    : replyTo(c.env.incoming.headers, file);
            if (c.req.method === 'HEAD') {
                return c.body(null, 200, reply.headers as Record<string, string>);
            }
            const breakOff = name === 'lecture-04.mp4' ? ({ after: 3 * MB, by: 'reset' } as const) : undefined;
            await sendReply(c.env.outgoing, { ...reply, bytesPerSecond: BYTES_PER_SECOND, breakOff });
            return RESPONSE_ALREADY_SENT;
        });
    }
}
