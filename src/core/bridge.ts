import type { CosmeticUpdate, RunProcedures } from './filters/cosmetic/protocol';

/** The object that the web view puts into each frame. The Kotlin and Objective-C sides spell it too. */
export const BRIDGE_NAME = 'winnowBridge';

/** The event by which data that was registered ahead reaches the every-page script, before the page itself runs. */
export const HANDOFF_EVENT = 'winnow:handoff';

export interface BridgeCall {
    /** Made up by the script, to tell its replies from those of other scripts and frames. */
    channel: string;
    id: number;
    method: string;
    payload: unknown;
}

export interface BridgeReply {
    channel: string;
    id: number;
    result?: unknown;
    failed?: true;
}

export interface BridgePush {
    topic: string;
    payload: unknown;
}

/** What can be handed off at document start, by feature. */
export interface Handoffs {
    cosmetics: CosmeticUpdate;
    procedures: RunProcedures;
    /** Says only that some are switched on. */
    userscripts: null;
}

/** A bundled page script, called with its one JSON argument, which it knows as `INPUT`. */
export function withInput(bundle: string, input: unknown): string {
    return `(function (INPUT) {${bundle}\n})(JSON.parse(${JSON.stringify(JSON.stringify(input))}));`;
}

export function handoffScript<Feature extends keyof Handoffs>(feature: Feature, data: Handoffs[Feature]): string {
    const event = JSON.stringify(`${HANDOFF_EVENT}:${feature}`);
    return `document.dispatchEvent(new CustomEvent(${event}, { detail: ${JSON.stringify(data)} }));`;
}
