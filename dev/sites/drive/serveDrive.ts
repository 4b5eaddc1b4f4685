import { randomUUID } from 'node:crypto';
import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Site } from '../startSites';
import { DRIVE_ORIGIN } from './account';
import type { DriveFile, FakeDrive } from './fakeDrive';

const PLAIN_UPLOAD_LIMIT = 5 * 1024 * 1024;

class Refusal extends Error {
    constructor(
        readonly status: number,
        readonly reason: string,
    ) {
        super(reason);
    }
}

/** Only the fields that were asked for, as Drive gives no others. Version 3 has no etag. */
function describe(c: Context, file: DriveFile): object {
    const asked = (c.req.query('fields') ?? 'id,name').split(/\W/);
    const hidden = c.req.path.includes('/v3/') ? ['content', 'etag'] : ['content'];
    return Object.fromEntries(Object.entries(file).filter(([key]) => asked.includes(key) && !hidden.includes(key)));
}

/** What the sign-in and the account's own pages would do. */
function serveAccount(site: Site, drive: FakeDrive): void {
    const actions: Record<string, () => unknown> = {
        grant: () => (drive.isGranted = true),
        revoke: () => drive.revoke(),
        wipe: () => drive.files.clear(),
        fill: () => (drive.isFull = true),
        free: () => (drive.isFull = false),
    };
    for (const [name, act] of Object.entries(actions)) {
        site.post(`/account/${name}`, c => c.text(String(act())));
    }
    site.post('/account/token', c => {
        const token = drive.issueToken();
        return token ? c.text(token) : c.text('invalid_grant', 400);
    });
}

/** The calls of Drive's API that a sync can make, as Drive has been seen to answer them, traps included. */
export function serveDrive(site: Site, drive: FakeDrive): void {
    const sessions = new Set<string>();

    function fileOf(c: Context): DriveFile {
        const file = drive.files.get(c.req.param('id') ?? '');
        if (!file) {
            throw new Refusal(404, 'notFound');
        }
        return file;
    }

    function fileIfMatching(c: Context): DriveFile {
        const file = fileOf(c);
        if ((c.req.header('If-Match') ?? file.etag) !== file.etag) {
            throw new Refusal(412, 'conditionNotMet');
        }
        return file;
    }

    async function uploadOf(c: Context, limit: number = PLAIN_UPLOAD_LIMIT): Promise<string> {
        const text = await c.req.text();
        if (drive.isFull || Buffer.byteLength(text) > limit) {
            throw drive.isFull ? new Refusal(403, 'storageQuotaExceeded') : new Refusal(413, 'uploadTooLarge');
        }
        return text;
    }

    site.onError((error, c) => {
        const { status, reason } = error instanceof Refusal ? error : new Refusal(400, 'badRequest');
        return c.json({ error: { code: status, errors: [{ reason }] } }, status as ContentfulStatusCode);
    });
    serveAccount(site, drive);
    site.use(async (c, next) => {
        c.header('Date', new Date(drive.now()).toUTCString());
        if (!drive.accepts(c.req.header('Authorization')?.replace(/^Bearer /, '') ?? '')) {
            throw new Refusal(401, 'authError');
        }
        const refusal = drive.refusals.shift();
        if (refusal) {
            throw new Refusal(refusal.status, refusal.reason);
        }
        await next();
    });

    site.get('/drive/v3/files', c => {
        if (c.req.query('spaces') !== 'appDataFolder') {
            throw new Refusal(403, 'insufficientScopes');
        }
        const all = Array.from(drive.files.values()).reverse();
        const start = Number(c.req.query('pageToken')?.replace('from+', '') ?? 0);
        const end = start + Math.min(drive.pageSize, Number(c.req.query('pageSize') ?? 100));
        const files = all.slice(start, end).map(file => describe(c, file));
        return c.json({ files, nextPageToken: end < all.length ? `from+${end}` : undefined });
    });
    site.get('/drive/:version{v[23]}/files/:id', c =>
        c.req.query('alt') === 'media'
            ? c.text(fileOf(c).content, 200, { ETag: '"not-the-etag"' })
            : c.json(describe(c, fileOf(c))),
    );
    site.post('/upload/drive/v3/files', async c => {
        const [, boundary] = c.req.header('Content-Type')?.split('multipart/related; boundary=') ?? [];
        const parts = (await uploadOf(c)).split(`--${boundary}`).slice(1, -1);
        const [metadata, content] = parts.map(part => part.slice(part.indexOf('\r\n\r\n') + 4, -2));
        const { name, parents }: { name: string; parents?: string[] } = JSON.parse(metadata);
        if (parents?.[0] !== 'appDataFolder') {
            throw new Refusal(403, 'insufficientScopes');
        }
        return c.json(describe(c, drive.create(name, content)));
    });
    // Version 3 takes no notice of If-Match.
    site.patch('/upload/drive/v3/files/:id', async c => c.json(describe(c, drive.write(fileOf(c), await uploadOf(c)))));
    site.put('/upload/drive/v2/files/:id', async c => {
        // Whether Drive checks If-Match again when a resumable upload ends is not known, so this one does not.
        const isResumed = sessions.delete(c.req.query('upload_id') ?? '');
        const content = await uploadOf(c, isResumed ? Infinity : PLAIN_UPLOAD_LIMIT);
        const file = isResumed ? fileOf(c) : fileIfMatching(c);
        if (isResumed || c.req.query('uploadType') === 'media') {
            return c.json(describe(c, drive.write(file, content)));
        }
        const session = randomUUID();
        sessions.add(session);
        const { pathname, search } = new URL(c.req.url);
        return c.body('', 200, { Location: `${DRIVE_ORIGIN}${pathname}${search}&upload_id=${session}` });
    });
    site.delete('/drive/v2/files/:id', c => {
        drive.files.delete(fileIfMatching(c).id);
        return c.body(null, 204);
    });
}
