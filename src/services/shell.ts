import type { Unsubscribe } from './subscription';

/** What another app handed over. */
export interface Handover {
    kind: 'link' | 'text' | 'search';
    text: string;
}

/** The app's dealings with the operating system around it. */
export interface Shell {
    /** A system dialog over the app, such as a question about a permission, does not take it out of the foreground. */
    onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
    /** The newest listener is asked first. If none returns true, the app is left. */
    onBack(listener: () => boolean): Unsubscribe;
    /** Leaves the app, as a Back that nothing takes does. */
    leave(): void;
    /** Also delivers what arrived before the call, such as the link that started the app. */
    onHandover(listener: (handover: Handover) => void): Unsubscribe;
    openDefaultBrowserSettings(): Promise<void>;
    /** Hands an address to an app that takes links from the web. False if none does. iOS has no package names. */
    openInApp(url: string, packageName: string | null): Promise<boolean>;
    /** The language that the phone is set to, as a tag such as pt-BR. */
    language(): string;
    /** A light haptic tick. */
    tick(): void;
    /** Says whether the keyboard may remember what is typed into the field of ours that has the focus. */
    setKeyboardLearning(allowed: boolean): void;
}
