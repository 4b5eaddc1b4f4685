export type SignInRefusal = 'cancelled' | 'denied' | 'noPlayServices';

/** The user's Google account, with access to the app's own folder in their Drive and to nothing else. */
export interface Google {
    /** False in a build that has no Google client id. */
    isRegistered: boolean;
    /** Where its tokens are good. */
    apiOrigin: string;
    /** Shows Google's own dialogs. `denied` is a sign-in with the Drive box left unticked. */
    signIn(): Promise<{ email: string } | SignInRefusal>;
    /** Null if the user has to sign in again. It rejects if Google cannot be reached. */
    token(): Promise<string | null>;
    /** For a token that Drive refused, so that the next one is new. */
    dropToken(token: string): Promise<void>;
    /** On this device only. */
    signOut(): Promise<void>;
}
