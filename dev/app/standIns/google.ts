import { fetchFollowing, readText } from '../../../src/runtime/http';
import type { Google } from '../../../src/services/google';
import type { Http } from '../../../src/services/http';
import { DRIVE_ORIGIN, GOOGLE_ACCOUNT } from '../../sites/drive/account';

/** Calls one of the fake Drive's account routes. Null if it refuses. */
export async function askAccount(http: Http, action: string): Promise<string | null> {
    const { status, body } = await fetchFollowing(http, { url: `${DRIVE_ORIGIN}/account/${action}`, method: 'POST' });
    const text = await readText(body, 1000);
    return status === 200 ? text : null;
}

/** Signs in to the fake Drive's one account, with no dialog. Like a phone, it keeps a token until told to drop it. */
export function createGoogle(http: Http, lacks: string[] = []): Google {
    let token: string | null = null;
    const forget = async (): Promise<void> => {
        token = null;
    };
    return {
        isRegistered: !lacks.includes('googleClient'),
        apiOrigin: DRIVE_ORIGIN,
        async signIn() {
            if (lacks.includes('playServices')) {
                return 'noPlayServices';
            }
            await askAccount(http, 'grant');
            return { email: GOOGLE_ACCOUNT };
        },
        token: async () => (token ??= await askAccount(http, 'token')),
        dropToken: forget,
        signOut: forget,
    };
}
