const HOST_CANDIDATE_LINE = /^a=candidate:.* typ host\b.*\r?\n?/gm;
const DEFAULT_ADDRESS = /^(c=|a=rtcp:\d+ )IN IP[46] (\S+)/gm;

/** A public candidate names the local address behind it. */
export function withoutRelatedAddress(text: string): string {
    return text.replace(/ raddr \S+ rport \d+/g, ' raddr 0.0.0.0 rport 0');
}

/** A WebRTC session description with no address but those that a STUN or TURN server gave. */
export function publicDescription(sdp: string): string {
    const kept = withoutRelatedAddress(sdp.replace(HOST_CANDIDATE_LINE, ''));
    return kept.replace(DEFAULT_ADDRESS, (line, start: string, address: string) =>
        kept.includes(` ${address} `) ? line : `${start}IN IP4 0.0.0.0`,
    );
}
