import * as v from 'valibot';

/** Each has a switch in the settings. */
export const SWITCHED_PROTECTIONS = ['blockThirdPartyCookies', 'httpsFirst', 'cleanLinks', 'privacyControl'] as const;
/** Each can be lifted for one site. */
export const PROTECTIONS = [...SWITCHED_PROTECTIONS, 'limitWebRtc'] as const;
export const WEBRTC_POLICIES = ['default', 'publicOnly', 'disabled'] as const;

export type Protection = (typeof PROTECTIONS)[number];
export type WebRtcPolicy = (typeof WEBRTC_POLICIES)[number];

export const PROTECTION_SETTINGS = {
    ...v.entriesFromList(SWITCHED_PROTECTIONS, v.boolean()),
    webrtcPolicy: v.picklist(WEBRTC_POLICIES),
};

type ProtectionSettings = Record<(typeof SWITCHED_PROTECTIONS)[number], boolean> & { webrtcPolicy: WebRtcPolicy };

export function isSwitchedOn(settings: ProtectionSettings, protection: Protection): boolean {
    return protection === 'limitWebRtc' ? settings.webrtcPolicy !== 'default' : settings[protection];
}

/** The protections that a script carries out inside each frame. */
export interface FrameProtections {
    webRtc: WebRtcPolicy;
    privacyControl: boolean;
}

/** A registration can outlast its site, so an exception names the top origin that it is for. */
export interface ProtectionsInput {
    usual: FrameProtections;
    exception: (FrameProtections & { origin: string }) | null;
}
