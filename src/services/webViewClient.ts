import type { Profile, World } from './webView';

export type LoadError = 'offline' | 'hostNotFound' | 'unreachable' | 'timeout' | 'insecure' | 'redirectLoop' | 'other';
export type PagePermission = 'camera' | 'microphone' | 'location' | 'protectedMedia';

interface OfTab {
    tabId: string;
}

export interface WebViewEvents {
    /** The view exists and takes commands. It has loaded nothing. */
    attached: OfTab;
    /** A view that was attached is gone, and its page with it. */
    detached: OfTab;
    /** A new document has replaced the last. On Android an error page is one too, and `failed` follows. */
    committed: OfTab & { url: string };
    /** The back-and-forward list changed, as it also does within one document. `url` is always a committed one. */
    historyChanged: OfTab & { url: string; canGoBack: boolean; canGoForward: boolean };
    titleChanged: OfTab & { title: string };
    /** From 0 to 1. Every load ends with 1, also one that failed or was stopped. */
    progressed: OfTab & { progress: number };
    failed: OfTab & { url: string; error: LoadError };
    /** The document has, or is, content that came without https. Android blocks such parts, and never says this. */
    mixedContent: OfTab;
    /**
     * From a page script, or from a page that poses as one. Only `data` can be forged. Each needs one reply: an origin
     * that waits for 4,000, or for those to 32 million characters, has its further messages dropped.
     */
    message: OfTab & { messageId: string; origin: string; isMainFrame: boolean; world: World; data: string };
    /** A response that the web view cannot show. `size` is -1 when unknown. */
    download: OfTab & { url: string; contentDisposition: string; mimeType: string; size: number };
    /** The page called `window.close()`. */
    closeRequested: OfTab;
    /** The page's process died. The view is of no more use, and has to be mounted anew. */
    rendererGone: OfTab;
    /** A sub-resource was blocked because the app took too long over it. */
    requestTimedOut: { tabId: string | null };
}

/** There is no type and no initiating frame. Redirect hops and WebSockets are never offered. */
export interface ResourceRequest {
    /** Null for a service worker's request. */
    tabId: string | null;
    profile: Profile;
    url: string;
    method: string;
    /** Whether this is the top document itself. */
    isMainFrame: boolean;
    hasGesture: boolean;
    /** By lower-case name. */
    headers: Record<string, string | undefined>;
}

export type RequestAnswer =
    | { action: 'allow' }
    /** A sub-resource fails. A top document is not loaded, and the page before it stays. */
    | { action: 'block' }
    | { action: 'respond'; mimeType: string; base64: string; headers: Record<string, string> };

export interface NavigationRequest extends OfTab {
    url: string;
    method: string;
    isMainFrame: boolean;
    hasGesture: boolean;
    isRedirect: boolean;
    /** Only iOS asks about these. */
    isHistoryStep?: boolean;
}

/** Each question, and the form of its answer. */
export interface WebViewQuestions {
    /** Android only. After 5 s without an answer a sub-resource is blocked, and a top document goes on. */
    request: [ResourceRequest, RequestAnswer];
    /**
     * Android waits 250 ms, then lets only http(s) go on, and runs no command until it has the answer. It does not
     * ask about the app's own loads, form posts, reloads, history or frames' http(s) loads. iOS asks about all.
     */
    navigation: [NavigationRequest, { allow: boolean }];
    /** An allowed pop-up waits for a view with its id, and starts at that view's first `configure`. */
    popup: [OfTab & { popupId: string; hasGesture: boolean }, { allow: boolean }];
    /** `origin` is that of the frame that asks. */
    permission: [OfTab & { origin: string; permissions: PagePermission[] }, { allow: boolean }];
    dialog: [
        OfTab & { url: string; type: 'alert' | 'confirm' | 'prompt' | 'beforeunload'; message: string; text: string },
        { allow: boolean; text: string },
    ];
    signIn: [OfTab & { host: string; realm: string }, { allow: boolean; user: string; password: string }];
    /** Asked for sub-resources too. A refusal may or may not be followed by `failed`. */
    certificate: [OfTab & { url: string }, { allow: boolean }];
}

export type QuestionKind = keyof WebViewQuestions;
export type Question<Kind extends QuestionKind> = WebViewQuestions[Kind][0];
export type Answer<Kind extends QuestionKind> = WebViewQuestions[Kind][1];

/** The app, as the web view sees it. */
export interface WebViewClient {
    notify<Kind extends keyof WebViewEvents>(kind: Kind, event: WebViewEvents[Kind]): void;
    /** Calls `answer` exactly once: where it can, before it returns. */
    ask<Kind extends QuestionKind>(kind: Kind, question: Question<Kind>, answer: (answer: Answer<Kind>) => void): void;
}
