import Biometrics from 'react-native-biometrics';
import type { Owner } from '../services/owner';

const WAYS = { sensor: new Biometrics(), screenLock: new Biometrics({ allowDeviceCredentials: true }) };

export const owner: Owner = {
    sensor: () =>
        WAYS.sensor.isSensorAvailable().then(
            ({ available, biometryType }) => (available ? (biometryType === 'FaceID' ? 'face' : 'fingerprint') : null),
            () => null,
        ),
    hasScreenLock: () =>
        WAYS.screenLock.isSensorAvailable().then(
            ({ available }) => available,
            () => false,
        ),
    confirm: (by, { title, cancelLabel }) =>
        WAYS[by].simplePrompt({ promptMessage: title, cancelButtonText: cancelLabel }).then(
            ({ success }) => success,
            () => false,
        ),
};
