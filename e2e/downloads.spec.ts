import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { replyTo, SampleFile, sendReply } from '../dev/sites/fileServer';
import type { Sites } from '../dev/sites/startSites';
import { expectSaved, sha256 } from './support/downloads';
import type { Phone } from './support/phone';
import { expect, serve, test } from './support/test';

const FILE = new SampleFile(6_000_000);

/** Serves FILE under any name, and refuses HEAD. Each answer hangs midway until `isHanging` is cleared. */
function serveHanging(sites: Sites) {
    const server = {
        isHanging: true,
        gets: () => sites.log.filter(({ url, method }) => url.includes('//big.') && method === 'GET'),
    };
    sites.add('big', site =>
        site.get('*', async c => {
            if (c.req.method === 'HEAD') {
                return c.body(null, 403);
            }
            const reply = replyTo(c.env.incoming.headers, FILE);
            const breakOff = server.isHanging
                ? { after: Math.floor((reply.end - reply.start) / 8), by: 'stall' }
                : undefined;
            await sendReply(c.env.outgoing, { ...reply, breakOff });
            return RESPONSE_ALREADY_SENT;
        }),
    );
    return server;
}

async function paste(phone: Phone, url: string) {
    await phone.tap('New download');
    await phone.fill('File address', url);
    await phone.tap('Next');
}

const fileName = (phone: Phone) => phone.screen.getByRole('textbox', { name: 'File name' });

test('acceptance 7: with Wi-Fi only, a download waits on cellular, then runs with 4 connections and completes', async ({
    phone,
    sites,
}) => {
    const server = serveHanging(sites);
    await phone.tap('Menu', 'Settings', 'Download rules', 'Wi-Fi only');
    await phone.photograph('download-rules');
    await phone.setNetwork('Cellular');
    await phone.tap('Back', 'Back', 'Menu', 'Downloads');
    await phone.photograph('downloads-empty');
    await paste(phone, 'http://big.localhost/charts.zip');
    await phone.tap('Download');
    await expect(phone.text('Waiting for Wi-Fi')).toBeVisible();
    await phone.photograph('downloads-waiting');
    expect(server.gets()).toEqual([]);

    await phone.setNetwork('Wi-Fi');
    await phone.tap('charts.zip');
    await expect(phone.text('4 connections')).toBeVisible();
    await expect
        .poll(() =>
            server
                .gets()
                .map(({ headers }) => headers.range)
                .sort(),
        )
        .toEqual(['bytes=0-', 'bytes=1500000-2999999', 'bytes=3000000-4499999', 'bytes=4500000-5999999']);
    await phone.setNetwork('Cellular');
    await expect(phone.text('It goes on when the phone joins Wi-Fi')).toBeVisible();
    server.isHanging = false;
    await phone.setNetwork('Wi-Fi');
    await expect(phone.text(FILE.sha256())).toBeVisible();
    await expectSaved(phone).toEqual({ 'charts.zip': FILE.sha256() });
    await phone.photograph('download-details');

    await phone.tap('Delete file', 'Delete');
    await expect(phone.text('No downloads yet')).toBeVisible();
    await expectSaved(phone).toEqual({});
});

test('a download outlasts a low battery, a pause and a killed app, and ends in the chosen folder out of view', async ({
    phone,
    sites,
}) => {
    const server = serveHanging(sites);
    const notification = phone.panel.getByLabel('Notification');
    await phone.tap(
        'Menu',
        'Downloads',
        'Download rules',
        'Save location',
        'Choose a folder',
        'Lower: Connections',
        'Back',
    );
    await paste(phone, 'http://big.localhost/charts.zip');
    await phone.fill('File name', '..');
    await expect(phone.control('Download')).toBeDisabled();
    await phone.fill('File name', '../tides.zip');
    await phone.tap('Lower: Connections', 'Download');
    await expect(notification).toHaveText(/tides\.zip: [\d.]+ [kM]B of 6 MB/);
    await expect.poll(server.gets).toHaveLength(2);

    await phone.panel.getByLabel('Battery', { exact: true }).fill('15');
    await expect(phone.text('Low battery')).toBeVisible();
    await phone.panel.getByLabel('charging').check();
    await phone.tap('Pause tides.zip');
    await expect(notification).toBeEmpty();
    await expect(phone.text(/Paused · [\d.]+ [kM]B of 6 MB/)).toBeVisible();
    await phone.tap('Resume tides.zip');
    await phone.setNetwork('Offline');
    await expect(phone.text('Queued')).toBeVisible();

    await phone.start();
    server.isHanging = false;
    await phone.press('Leave the app');
    await phone.setNetwork('Wi-Fi');
    await expectSaved(phone, 'Documents').toEqual({ 'tides.zip': FILE.sha256() });
    await expect(notification).toBeEmpty();
    expect(server.gets().filter(({ headers }) => !headers['if-range'])).toHaveLength(1);
});

test('a tapped PDF offers Open, a second copy is numbered, and a full phone says what it needs', async ({ phone }) => {
    await phone.loading(() => phone.press('Island Archive'));
    await phone.page.tap('[href="/timetable.pdf"]');
    await expect(fileName(phone)).toHaveValue('timetable.pdf');
    await phone.photograph('download-setup');
    await phone.tap('Open');
    await expect(phone.panel.getByText(/A viewer for .*timetable\.pdf/)).toBeVisible();
    await phone.page.tap('[href="/timetable.pdf"]');
    await phone.tap('Download');
    await expect(phone.text('Saved timetable (1).pdf')).toBeVisible();

    await phone.page.tap('[href="/field-recordings.zip"]');
    await phone.tap('Download');
    await expect(phone.panel.getByLabel('Notification')).toContainText('left');
    await phone.panel.getByLabel('storage nearly full').check();
    await phone.page.tap('[href="/old-charts.tar"]');
    await expect(phone.text('This server allows only one')).toBeVisible();
    await expect(phone.text('Not enough space: needs 24 MB')).toBeVisible();
    await phone.tap('Download', 'Menu', 'Downloads');
    await expect(phone.control('old-charts.tar')).toContainText('Not enough space: needs 24 MB');
    await phone.photograph('downloads');
    await phone.panel.getByLabel('storage nearly full').uncheck();
    await phone.tap('Retry old-charts.tar', 'old-charts.tar');
    await expect(phone.text('This server cannot resume')).toBeVisible();
    await phone.tap('Delete download', 'Delete', 'Details of timetable.pdf', 'Remove from list');
    await expect(phone.control('timetable.pdf')).toBeHidden();
    await expectSaved(phone).toMatchObject({
        'timetable.pdf': expect.any(String),
        'timetable (1).pdf': expect.any(String),
    });
});

test('files that a page makes or names are saved, whatever its security policy', async ({ phone, sites }) => {
    const body = `<style>a, button { display: block; margin: 20px }</style>
        <a id="data" download="greeting.txt" href="data:text/plain,Gr%C3%BC%C3%9Fe">Data</a>
        <a id="named" download="renamed.txt" href="/plain.txt">Named</a>
        <a id="blank" target="_blank" href="http://files.localhost/timetable.pdf">New tab</a>
        <button id="empty" onclick="location.href = window.URL.createObjectURL(new Blob([], { type: 'application/zip' }))">Empty</button>
        <button id="blob" onclick="save()">Blob</button>
        <script>
            function save() {
                const bytes = Uint8Array.from({ length: 1000001 }, (_, i) => i % 251);
                const link = Object.assign(document.createElement('a'), { download: 'export.bin' });
                link.href = URL.createObjectURL(new Blob([bytes]));
                link.click();
                URL.revokeObjectURL(link.href);
            }
        </script>`;
    await phone.visit(
        serve(
            sites,
            'maker',
            { '/': body, '/plain.txt': 'plain' },
            { 'Content-Security-Policy': "connect-src 'none'" },
        ),
    );
    const names = {
        blob: 'export.bin',
        data: 'greeting.txt',
        named: 'renamed.txt',
        empty: 'download.zip',
        blank: 'timetable.pdf',
    };
    for (const [id, name] of Object.entries(names)) {
        await phone.page.tap(`#${id}`);
        await expect(fileName(phone)).toHaveValue(name);
        await phone.tap('Download');
        await expect(phone.text(`Saved ${name}`)).toBeVisible();
    }
    await expectSaved(phone).toEqual({
        'export.bin': sha256(Buffer.from(Uint8Array.from({ length: 1_000_001 }, (_, i) => i % 251))),
        'greeting.txt': sha256('Grüße'),
        'renamed.txt': sha256('plain'),
        'download.zip': sha256(''),
        'timetable.pdf': expect.any(String),
    });
    await expect(phone.screen.locator('[data-tab]')).toHaveCount(1);
    await expect(phone.screen.getByRole('dialog')).toHaveCount(0);
});

test('a long press saves an image, or a link, whose expired address can be replaced', async ({ phone, sites }) => {
    const picture = '<svg xmlns="http://www.w3.org/2000/svg" width="90" height="90"/>';
    const body = `<p><a href="http://files.localhost/map-pack.zip?until=1">Maps</a></p>
        <img src="data:image/svg+xml;base64,${btoa(picture)}">`;
    serveHanging(sites).isHanging = false;
    await phone.visit(serve(sites, 'gallery', { '/': body }));
    await phone.page.longPress('img');
    await phone.tap('Save image', 'Download');
    await phone.page.longPress('a');
    await phone.tap('Download link', 'Download', 'Menu', 'Downloads');
    await expect(phone.control('map-pack.zip')).toContainText('The link was refused or has expired (410)');
    await phone.tap('map-pack.zip');
    await phone.photograph('download-failed');
    await phone.tap('Replace link');
    await phone.fill('A fresh link to the same file', 'http://big.localhost/map-pack.zip');
    await phone.tap('Resume');
    await expectSaved(phone).toEqual({ 'download.svg': sha256(picture), 'map-pack.zip': FILE.sha256() });
    await phone.tap('Clear finished', 'Clear');
    await expect(phone.text('No downloads yet')).toBeVisible();
});

test('one tap ends a flood of downloads, and nothing is saved', async ({ phone, sites }) => {
    const flood = `<script>
        let count = 0;
        setInterval(() => Object.assign(document.createElement('a'), { download: 'spam', href: 'data:,' + count++ }).click(), 10);
    </script>`;
    await phone.enter(serve(sites, 'flood', { '/': flood }));
    await expect(phone.text('Download file (1 of 20)')).toBeVisible();
    await phone.tap('Cancel all');
    await expect(phone.text('This page may offer no more downloads')).toBeVisible();
    await phone.page.expect('count').toBeGreaterThan((await phone.page.evaluate('count')) + 100);
    await phone.tap('Menu', 'Downloads');
    await expect(phone.text('No downloads yet')).toBeVisible();
});
