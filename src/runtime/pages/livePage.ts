import { BLANK_URL, originOf } from '../../core/address/url';
import type { Profile } from '../../services/webView';

/** One top document, from its request on. A feature keeps what it knows of a visit in a WeakMap. */
export interface Visit {
    url: string;
    /** Empty for anything but http(s). */
    readonly origin: string;
    /** Its own origin, and those of the frames seen in it so far. */
    readonly frameOrigins: Set<string>;
}

export function newVisit(url: string, origin: string = originOf(url)): Visit {
    return { url, origin, frameOrigins: new Set(origin ? [origin] : []) };
}

/** How a pop-up came to be. */
export interface Opening {
    popupId: string;
    openerId: string;
    openerUrl: string;
    hasGesture: boolean;
}

/** A tab for as long as it has a web view. */
export class LivePage {
    current: Visit;
    /** The document that has been asked for, and has not yet replaced the current one. */
    pending: Visit | null = null;
    isAttached = false;

    constructor(
        readonly tabId: string,
        readonly profile: Profile,
        readonly opening: Opening | null = null,
    ) {
        // A blank pop-up belongs to the site that opened it.
        this.current = newVisit(BLANK_URL, originOf(opening?.openerUrl ?? ''));
    }

    get incognito(): boolean {
        return this.profile !== null;
    }

    /** The visit that the tab's settings and scripts are to suit. */
    get upcoming(): Visit {
        return this.pending ?? this.current;
    }

    /** A new document's first requests and messages can overtake the news of its commit. Their source tells. */
    visitFrom(source: string | undefined): Visit {
        const { pending } = this;
        return pending && source && `${source}/`.startsWith(`${pending.origin}/`) ? pending : this.current;
    }
}
