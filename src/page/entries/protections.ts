import type { ProtectionsInput } from '../../core/privacy/protections';
import { inEveryScope } from '../privacy/everyScope';
import { hideLocalAddresses, removeWebRtc } from '../privacy/webRtc';

const { usual, exception } = INPUT as ProtectionsInput;
const { ancestorOrigins } = location;
const topOrigin = ancestorOrigins.length > 0 ? ancestorOrigins[ancestorOrigins.length - 1] : location.origin;
const { webRtc, privacyControl } = exception?.origin === topOrigin ? exception : usual;

inEveryScope(scope => {
    if (webRtc === 'disabled') {
        removeWebRtc(scope);
    } else if (webRtc === 'publicOnly') {
        hideLocalAddresses(scope);
    }
    if (privacyControl) {
        const property = { get: () => true, configurable: true, enumerable: true };
        Reflect.defineProperty(scope.Navigator.prototype, 'globalPrivacyControl', property);
    }
});
