import type { ComponentType } from 'react';
import type { WebViewClient } from './webViewClient';

export interface WebViewCapabilities {
    /** Android puts each request to the app; iOS applies compiled rule lists by itself. */
    blocking: 'requestHook' | 'ruleLists';
    /** Whether tabs can be given cookies and storage of their own. */
    profiles: boolean;
    /** Whether scripts can run out of the page's reach. */
    isolatedWorlds: boolean;
    /** Whether page scripts run at all. Only a long-outdated Android web view lacks them. */
    pageScripts: boolean;
    /** Whether a script is kept from the frames that it is not for. Where not, it has to guard itself. */
    scriptsByOrigin: boolean;
    /** Whether one site's data can be cleared by itself. */
    siteDataClearing: boolean;
    /** The web view's own user agent, which gives it away as one. */
    userAgent: string;
    /** The operating system's version, such as `17.4`. */
    systemVersion: string;
}

/** Null for normal tabs; else a name, whose tabs share cookies and storage with no others. */
export type Profile = string | null;

export interface PageViewProps {
    tabId: string;
    /** Fixed at mount. A view that cannot have its profile never attaches. */
    profile: Profile;
    /** Fixed at mount: the waiting pop-up that this view is to become. */
    popupId: string | null;
    visible: boolean;
}

export interface TabOptions {
    /** Off, no sub-resource waits for the app, and no rule list applies. */
    filtering: boolean;
    /** Compiled rule lists, by id. */
    ruleLists: string[];
    userAgent: string;
    /** Asks for desktop layout, and sends desktop client hints. */
    desktop: boolean;
    /** iOS blocks them always. */
    thirdPartyCookies: boolean;
    /** Sends `Sec-GPC` where the web view can. Android sets it for the tab's whole profile. */
    privacyControl: boolean;
    /** In percent. */
    textZoom: number;
}

export type World = 'page' | 'isolated';

/** Runs at document start, in every frame of the given origins, in the order of registration. */
export interface PageScript {
    id: string;
    source: string;
    /** Android's grammar: `*`, or `scheme://host[:port]`, where the host may start with `*.` for its subdomains. */
    origins: string[];
    world: World;
}

export type SiteDataKind = 'cookies' | 'storage' | 'cache';

/** A command for a tab with no attached view does nothing, and gives null where it has a result. */
export interface WebViewCommands {
    configure(tabId: string, options: TabOptions): Promise<void>;
    /** Adds before it removes. Documents that have already started are not affected. */
    changeScripts(tabId: string, add: PageScript[], removeIds: string[]): Promise<void>;
    load(tabId: string, url: string): Promise<void>;
    goBack(tabId: string): Promise<void>;
    goForward(tabId: string): Promise<void>;
    reload(tabId: string): Promise<void>;
    stop(tabId: string): Promise<void>;
    /** Runs a script in the top frame, in the page's world. Results come back as messages. */
    run(tabId: string, source: string): Promise<void>;
    /** Answers a message, once. It reaches the document that sent the message, or nobody. */
    reply(messageId: string, data: string): Promise<void>;
    /** The tab's back-and-forward list, in a form that only `restoreState` reads. */
    saveState(tabId: string): Promise<string | null>;
    /** For a view that has loaded nothing yet. False if the state could not be used. */
    restoreState(tabId: string, state: string): Promise<boolean>;
    /** A JPEG of a visible page, as a data URI. */
    capture(tabId: string, width: number): Promise<string | null>;
    /**
     * The cookies that the profile would send to `url` if it were typed, each as `name=value; samesite=lax`, with any
     * other attributes. An outdated Android web view tells no attributes.
     */
    cookies(profile: Profile, url: string): Promise<string[]>;
    /** Stores one Set-Cookie header as if `url` had sent it. */
    storeCookie(profile: Profile, url: string, header: string): Promise<void>;
    /** Clears the normal tabs' data. Every kind goes along with `storage`. */
    clearData(kinds: SiteDataKind[]): Promise<void>;
    /** Clears all that a registrable domain and its subdomains keep in normal tabs. */
    clearSiteData(site: string): Promise<void>;
    /** Wipes every named profile, also those left by a crash. A name is never used again. */
    wipeProfiles(): Promise<void>;
    /** The ids of the rule lists that are compiled and stored. */
    storedRuleLists(): Promise<string[]>;
    /** Compiles WebKit content-blocker JSON. Use its hash as the id, so that it is compiled only once. */
    compileRuleList(id: string, json: string): Promise<void>;
    removeRuleList(id: string): Promise<void>;
}

/** The system web view. A page lives for as long as its view is mounted. */
export interface WebView {
    capabilities(): Promise<WebViewCapabilities>;
    PageView: ComponentType<PageViewProps>;
    commands: WebViewCommands;
    /** Called once, before any view is mounted. */
    connect(client: WebViewClient): void;
}
