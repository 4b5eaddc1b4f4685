import { publicDescription, withoutRelatedAddress } from '../../core/privacy/candidates';
import { filterResult, replace, type Scope } from './replace';

type Stats = Record<string, unknown>;

const CONSTRUCTORS = ['RTCPeerConnection', 'webkitRTCPeerConnection'];

/** What a peer on the same network reflects is a local address too. */
function isLocal(candidateType: unknown): boolean {
    return candidateType === 'host' || candidateType === 'prflx';
}

/** `RegExp.input` would hand a page the last text that matched. */
function discreetly(edit: (text: string) => string, text: string): string {
    const edited = edit(text);
    /^/.test('');
    return edited;
}

function publicInit({ type, sdp = '' }: RTCSessionDescriptionInit): RTCSessionDescriptionInit {
    return { type, sdp: discreetly(publicDescription, sdp) };
}

function publicReport(report: RTCStatsReport): Map<string, Stats> {
    const shown = new Map<string, Stats>();
    report.forEach((stats: Stats, id) => {
        const hidden = [
            'relatedAddress',
            'relatedPort',
            ...(isLocal(stats.candidateType) ? ['address', 'ip', 'port'] : []),
        ];
        hidden.forEach(name => delete stats[name]);
        shown.set(id, stats);
    });
    return shown;
}

function filterCandidates(scope: Scope): void {
    function publicCandidate(found: RTCIceCandidate): RTCIceCandidate {
        const { sdpMid, sdpMLineIndex, usernameFragment } = found;
        const candidate = isLocal(found.type) ? '' : discreetly(withoutRelatedAddress, found.candidate);
        return new scope.RTCIceCandidate({ candidate, sdpMid: sdpMid ?? '', sdpMLineIndex, usernameFragment });
    }

    const Connection = new Proxy(scope.RTCPeerConnection, {
        construct(original, args, newTarget) {
            const connection: RTCPeerConnection = Reflect.construct(original, args, newTarget);
            connection.addEventListener(
                'icecandidate',
                event => isLocal(readCandidate.call(event)?.type) && event.stopImmediatePropagation(),
                true,
            );
            return connection;
        },
    });
    const iceEvent = scope.RTCPeerConnectionIceEvent.prototype;
    const readCandidate = Object.getOwnPropertyDescriptor(iceEvent, 'candidate')?.get as () => RTCIceCandidate | null;
    Connection.prototype.constructor = Connection;
    CONSTRUCTORS.filter(name => name in scope).forEach(name => Reflect.set(scope, name, Connection));
    filterResult(iceEvent, 'candidate', publicCandidate);

    const transport = scope.RTCIceTransport?.prototype;
    for (const name of ['getLocalCandidates', 'getRemoteCandidates']) {
        filterResult(transport, name, (all: RTCIceCandidate[]) =>
            all.filter(({ type }) => !isLocal(type)).map(publicCandidate),
        );
    }
    filterResult(transport, 'getSelectedCandidatePair', ({ local, remote }: Record<string, RTCIceCandidate>) => ({
        local: publicCandidate(local),
        remote: publicCandidate(remote),
    }));
    for (const name of ['address', 'port', 'hostCandidate']) {
        filterResult(scope.RTCPeerConnectionIceErrorEvent?.prototype, name, () => null);
    }
}

function filterDescriptions(scope: Scope): void {
    const { prototype } = scope.RTCPeerConnection;
    for (const name of ['localDescription', 'currentLocalDescription', 'pendingLocalDescription']) {
        filterResult(
            prototype,
            name,
            (found: RTCSessionDescription) => new scope.RTCSessionDescription(publicInit(found)),
        );
    }
    for (const name of ['createOffer', 'createAnswer']) {
        replace<Promise<RTCSessionDescriptionInit>>(prototype, name, (create, [first, ...others]) =>
            typeof first === 'function'
                ? create((made: RTCSessionDescriptionInit) => first(publicInit(made)), ...others).then(() => undefined)
                : create(first).then(publicInit),
        );
    }
}

/** Keeps the phone's own addresses out of a frame's events, descriptions and statistics. */
export function hideLocalAddresses(scope: Scope): void {
    if (scope.RTCPeerConnection) {
        filterCandidates(scope);
        filterDescriptions(scope);
        for (const { prototype } of [scope.RTCPeerConnection, scope.RTCRtpSender, scope.RTCRtpReceiver]) {
            replace<Promise<RTCStatsReport>>(prototype, 'getStats', (getStats, [track]) =>
                getStats(typeof track === 'function' ? null : track).then(publicReport),
            );
        }
    }
}

export function removeWebRtc(scope: Scope): void {
    CONSTRUCTORS.forEach(name => Reflect.deleteProperty(scope, name));
}
