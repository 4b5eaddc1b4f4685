import type { AppLink } from '../../core/address/appLink';
import type { Question } from '../../services/webViewClient';

/** The page tools' share of `PromptKinds`. */
export interface PageToolPrompts {
    dialog: [
        Pick<Question<'dialog'>, 'type' | 'message' | 'text'> & { origin: string; canSilence: boolean },
        { text: string } | 'silence',
    ];
    signIn: [{ host: string; realm: string; isEncrypted: boolean; refusedUser: string | null }, Login];
    openApp: [{ origin: string; link: AppLink }, 'open'];
    longPress: [{ linkUrl: string | null; imageUrl: string | null; text: string }, never];
}

export interface Login {
    user: string;
    password: string;
}
