import type { PagePermission } from '../../../../src/services/webViewClient';
import type { Line } from './line';

/** Chromium has no event for a permission request, so the calls that make one are held until the app has answered. */
export function relayPermissions({ send, listen }: Line): void {
    const waiting: ((allow: boolean) => void)[] = [];
    listen(message => message.kind === 'permitted' && waiting[message.id](message.allow));

    async function demand(...permissions: PagePermission[]): Promise<void> {
        const allowed = new Promise(resolve =>
            send({ kind: 'permission', id: waiting.push(resolve) - 1, permissions }),
        );
        if (!(await allowed)) {
            throw new DOMException('Permission denied', 'NotAllowedError');
        }
    }

    if (!isSecureContext) {
        return;
    }
    const { getUserMedia } = MediaDevices.prototype;
    MediaDevices.prototype.getUserMedia = async function (wanted = {}) {
        await demand(
            ...(wanted.video ? (['camera'] as const) : []),
            ...(wanted.audio ? (['microphone'] as const) : []),
        );
        return getUserMedia.call(this, wanted);
    };

    const { requestMediaKeySystemAccess } = Navigator.prototype;
    Navigator.prototype.requestMediaKeySystemAccess = async function (system, configurations) {
        await (system.includes('widevine') && demand('protectedMedia'));
        return requestMediaKeySystemAccess.call(this, system, configurations);
    };

    for (const name of ['getCurrentPosition', 'watchPosition'] as const) {
        const locate = Geolocation.prototype[name];
        Geolocation.prototype[name] = function (onPosition, onError, options) {
            demand('location').then(
                () => locate.call(this, onPosition, onError, options),
                () => onError?.({ code: 1, message: 'User denied Geolocation' } as GeolocationPositionError),
            );
            return waiting.length;
        };
    }
}
