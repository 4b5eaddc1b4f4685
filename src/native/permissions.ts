import { Platform } from 'react-native';
import {
    checkMultiple,
    openSettings,
    type Permission,
    PERMISSIONS,
    requestMultiple,
    RESULTS,
} from 'react-native-permissions';
import type { Permissions, SystemPermission } from '../services/permissions';

/** Any one of a set is enough: on Android the user may grant the rough location only. */
function systemNames(permission: SystemPermission): Permission[] {
    const { ANDROID, IOS } = PERMISSIONS;
    const names = Platform.select<Record<SystemPermission, Permission[]>>({
        ios: { camera: [IOS.CAMERA], microphone: [IOS.MICROPHONE], location: [IOS.LOCATION_WHEN_IN_USE] },
        default: {
            camera: [ANDROID.CAMERA],
            microphone: [ANDROID.RECORD_AUDIO],
            location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
        },
    });
    return names[permission];
}

export const permissions: Permissions = {
    request: async permission =>
        Object.values(await requestMultiple(systemNames(permission))).includes(RESULTS.GRANTED),
    isGranted: async permission =>
        Object.values(await checkMultiple(systemNames(permission))).includes(RESULTS.GRANTED),
    openSettings: () => openSettings('application'),
};
