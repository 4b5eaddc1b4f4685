import type { Progress } from '../../core/downloads/download';
import { DownloadError } from '../../core/downloads/failure';
import type { Scheduler } from '../../services/time';

const SILENCE_MS = 15_000;

function byteCountOf(base64: string): number {
    return (base64.length / 4) * 3 - (base64.endsWith('==') ? 2 : Number(base64.endsWith('=')));
}

/** A `blob:` or `data:` file, which only its page can read. The page sends a piece each time it is told to. */
export class PageFile {
    private receivedBytes = 0;
    private isClosed = false;
    private tellPage: (wantsMore: boolean) => void = () => {};
    private onPiece: (base64: string | null) => void = () => {};

    constructor(
        private readonly size: number,
        private readonly scheduler: Scheduler,
        private readonly onClose: () => void,
    ) {}

    get progress(): Progress {
        const { size, receivedBytes } = this;
        return {
            totalBytes: size,
            receivedBytes,
            segments: [{ start: 0, next: receivedBytes, end: size }],
            openConnections: 0,
            isResumable: false,
        };
    }

    /** The reply to the page's last call: whether it is to send a piece. */
    wantsMore(): Promise<boolean> {
        this.tellPage(false);
        return this.isClosed ? Promise.resolve(false) : new Promise(resolve => (this.tellPage = resolve));
    }

    receive(base64: string): Promise<boolean> {
        this.onPiece(base64);
        return this.wantsMore();
    }

    async copy(append: (base64: string) => Promise<void>, signal: AbortSignal): Promise<void> {
        signal.addEventListener('abort', () => this.close());
        while (this.receivedBytes < this.size && !signal.aborted) {
            const piece = await this.nextPiece();
            if (!piece || piece.length % 4 !== 0 || this.receivedBytes + byteCountOf(piece) > this.size) {
                throw new DownloadError({ reason: 'pageGone' });
            }
            await append(piece);
            this.receivedBytes += byteCountOf(piece);
        }
    }

    close(): void {
        this.isClosed = true;
        this.tellPage(false);
        this.onPiece(null);
        this.onClose();
    }

    private nextPiece(): Promise<string | null> {
        const cancel = this.scheduler.after(this.isClosed ? 0 : SILENCE_MS, () => this.close());
        this.tellPage(true);
        return new Promise<string | null>(resolve => (this.onPiece = resolve)).finally(cancel);
    }
}
