import type { Frame } from './frame';
import { overhear } from './overhear';

const RECHECK_MS = 2000;

/** Tells the app while this frame has typed input, sound or a call, so that its tab is not put to sleep. */
export function reportActivity({ bridge }: Frame): void {
    const holds = new Map<object, () => unknown>();
    let timer = 0;

    function review(): void {
        holds.forEach((lasts, holder) => lasts() || holds.delete(holder));
        const isBusy = holds.size > 0;
        if (isBusy !== (timer !== 0)) {
            clearInterval(timer);
            timer = isBusy ? setInterval(review, RECHECK_MS) : 0;
            void bridge.call('page.busy', isBusy);
        }
    }

    function hold(holder: object, lasts: () => unknown): void {
        holds.set(holder, lasts);
        if (!timer) {
            review();
        }
    }

    function holdWhileAudible(media: HTMLMediaElement): void {
        hold(media, () => !media.paused && !media.muted && media.volume > 0);
    }

    function holdWhileRunning(this: BaseAudioContext): void {
        hold(this, () => this.state === 'running');
    }

    function holdWhileFilled(event: Event): void {
        const field = event.composedPath()[0] as HTMLInputElement;
        if (event.isTrusted && !/^(checkbox|radio|range|select)/.test(field.type)) {
            hold(field, () => field.isConnected && (field.value ?? field.textContent));
        }
    }

    addEventListener('input', holdWhileFilled, true);
    for (const type of ['play', 'volumechange']) {
        addEventListener(type, ({ target }) => target instanceof HTMLMediaElement && holdWhileAudible(target), true);
    }
    // No event reaches the window from a player that is outside the document, or in a shadow tree.
    overhear(HTMLMediaElement.prototype, 'play', holdWhileAudible);
    overhear(window.AudioNode?.prototype, 'connect', ({ context }: AudioNode, destination: AudioNode) => {
        if (destination === context.destination) {
            holdWhileRunning.call(context);
            context.addEventListener('statechange', holdWhileRunning);
        }
    });
    overhear(window.RTCPeerConnection?.prototype, 'setRemoteDescription', (peer: RTCPeerConnection) =>
        hold(peer, () => !/closed|failed/.test(peer.connectionState)),
    );
    overhear(window.MediaDevices?.prototype, 'getUserMedia', (_devices, _wanted, asked: Promise<MediaStream>) =>
        asked.then(
            stream => hold(stream, () => stream.active),
            () => undefined,
        ),
    );

    addEventListener('pagehide', () => timer && bridge.call('page.busy', false));
    addEventListener('pageshow', () => timer && bridge.call('page.busy', true));
    if (window.opener) {
        void bridge.call('page.hasOpener');
    }
}
