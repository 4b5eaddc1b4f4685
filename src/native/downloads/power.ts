import { NativeEventEmitter, NativeModules } from 'react-native';
import { getPowerState } from 'react-native-device-info';
import type { Battery, Power } from '../../services/power';

const EVENTS = ['RNDeviceInfo_batteryLevelDidChange', 'RNDeviceInfo_powerStateDidChange'];

/** A simulator's level is -1, and a full battery on its charger is not `charging`. */
async function battery(): Promise<Battery> {
    const { batteryLevel = -1, batteryState } = await getPowerState();
    return {
        percent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
        isPluggedIn: batteryState !== 'unplugged',
    };
}

export const power: Power = {
    battery,
    onChange(listener) {
        const emitter = new NativeEventEmitter(NativeModules.RNDeviceInfo);
        const subscriptions = EVENTS.map(event => emitter.addListener(event, () => battery().then(listener)));
        return () => subscriptions.forEach(subscription => subscription.remove());
    },
};
