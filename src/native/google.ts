import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { Google } from '../services/google';

export type GoogleClientIds = Record<'android' | 'ios', string>;

const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

/** Android finds its client by the app's package and signature, so there the id says only that one was registered. */
export function createGoogle(clientIds: GoogleClientIds): Google {
    let isConfigured = false;

    /** Google's library is left unloaded until the user connects. */
    function library(): typeof GoogleSignin {
        if (!isConfigured) {
            GoogleSignin.configure({ scopes: [SCOPE], iosClientId: clientIds.ios });
            isConfigured = true;
        }
        return GoogleSignin;
    }

    return {
        isRegistered: Boolean(Platform.select(clientIds)),
        apiOrigin: 'https://www.googleapis.com',
        async signIn() {
            try {
                await library().hasPlayServices();
            } catch {
                return 'noPlayServices';
            }
            // Android would otherwise hand back the last account, lapsed grant and all, without asking.
            await library().signOut();
            const { data } = await library().signIn();
            if (!data) {
                return 'cancelled';
            }
            return data.scopes.includes(SCOPE) ? { email: data.user.email } : 'denied';
        },
        async token() {
            const { data } = await library().signInSilently();
            return data?.scopes.includes(SCOPE) ? (await library().getTokens()).accessToken : null;
        },
        async dropToken(token) {
            await library().clearCachedAccessToken(token);
        },
        // Revoking access instead could cut off the user's other devices.
        async signOut() {
            await library().signOut();
        },
    };
}
