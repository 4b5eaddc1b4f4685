import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/** An event, or with an id a question. services/webViewClient.ts gives each kind's body. */
export type Signal = {
    kind: string;
    questionId?: string;
    body: CodegenTypes.UnsafeObject;
};

/** The native side of services/webView.ts, which says what each method does. */
export interface Spec extends TurboModule {
    readonly onSignal: CodegenTypes.EventEmitter<Signal>;
    /** It has a result so that it runs at once, on the JavaScript thread, while a request waits. */
    answer(questionId: string, answer: CodegenTypes.UnsafeObject): boolean;
    capabilities(): Promise<CodegenTypes.UnsafeObject>;
    setVisible(tabId: string, visible: boolean): void;
    configure(tabId: string, options: CodegenTypes.UnsafeObject): Promise<void>;
    changeScripts(tabId: string, add: CodegenTypes.UnsafeObject[], removeIds: string[]): Promise<void>;
    load(tabId: string, url: string): Promise<void>;
    goBack(tabId: string): Promise<void>;
    goForward(tabId: string): Promise<void>;
    reload(tabId: string): Promise<void>;
    stop(tabId: string): Promise<void>;
    run(tabId: string, source: string): Promise<void>;
    reply(messageId: string, data: string): Promise<void>;
    saveState(tabId: string): Promise<string | null>;
    restoreState(tabId: string, state: string): Promise<boolean>;
    capture(tabId: string, width: number): Promise<string | null>;
    cookies(profile: string | null, url: string): Promise<string[]>;
    storeCookie(profile: string | null, url: string, header: string): Promise<void>;
    clearData(kinds: string[]): Promise<void>;
    clearSiteData(site: string): Promise<void>;
    wipeProfiles(): Promise<void>;
    storedRuleLists(): Promise<string[]>;
    compileRuleList(listId: string, json: string): Promise<void>;
    removeRuleList(listId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WinnowWebView');
