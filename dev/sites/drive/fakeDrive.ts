import { hash } from 'node:crypto';

export interface DriveFile {
    id: string;
    name: string;
    createdTime: string;
    etag: string;
    md5Checksum: string;
    size: string;
    content: string;
}

const TOKEN_LIFE_MS = 3600_000;

/** One Google account and the app's hidden folder in its Drive. */
export class FakeDrive {
    readonly files = new Map<string, DriveFile>();
    /** Each of these answers one of the next requests. */
    readonly refusals: { status: number; reason: string }[] = [];
    /** Drive may give fewer files to a page than were asked for. */
    pageSize = 1000;
    isFull = false;
    isGranted = false;
    private readonly tokenExpiries = new Map<string, number>();
    private serial = 0;

    constructor(readonly now: () => number = Date.now) {}

    issueToken(): string | null {
        const token = `token-${++this.serial}`;
        this.tokenExpiries.set(token, this.now() + TOKEN_LIFE_MS);
        return this.isGranted ? token : null;
    }

    accepts(token: string): boolean {
        return (this.tokenExpiries.get(token) ?? 0) > this.now();
    }

    revoke(): void {
        this.isGranted = false;
        this.tokenExpiries.clear();
    }

    create(name: string, content: string): DriveFile {
        const id = hash('sha1', `${++this.serial}`);
        return this.write({ id, name, createdTime: new Date(this.now()).toISOString() }, content);
    }

    write(file: Pick<DriveFile, 'id' | 'name' | 'createdTime'>, content: string): DriveFile {
        const size = `${Buffer.byteLength(content)}`;
        const written = { ...file, content, size, etag: `"${++this.serial}"`, md5Checksum: hash('md5', content) };
        this.files.set(file.id, written);
        return written;
    }

    named(name: string): DriveFile[] {
        return Array.from(this.files.values()).filter(file => file.name === name);
    }
}
