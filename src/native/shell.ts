import { AppState, BackHandler, DeviceEventEmitter, Platform, Settings } from 'react-native';
import type { Handover, Shell } from '../services/shell';
import NativeShell from './specs/NativeWinnowShell';

export const shell: Shell = {
    onForegroundChange(listener) {
        let inForeground = AppState.currentState !== 'background';
        function report(isBack: boolean): void {
            if (isBack !== inForeground) {
                inForeground = isBack;
                listener(isBack);
            }
        }
        const subscriptions = [
            AppState.addEventListener('change', state => state === 'active' && report(true)),
            // Under a system dialog iOS is only `inactive`, but Android is already `background`.
            Platform.OS === 'android'
                ? DeviceEventEmitter.addListener('winnowActivityStopped', () => report(false))
                : AppState.addEventListener('change', state => state === 'background' && report(false)),
        ];
        return () => subscriptions.forEach(subscription => subscription.remove());
    },
    onBack(listener) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
        return () => subscription.remove();
    },
    leave: () => BackHandler.exitApp(),
    onHandover(listener) {
        async function deliver(): Promise<void> {
            const waiting = await NativeShell.takeHandovers();
            waiting.forEach(handover => listener(handover as Handover));
        }
        const subscription = NativeShell.onHandover(deliver);
        void deliver();
        return () => subscription.remove();
    },
    openDefaultBrowserSettings: () => NativeShell.openDefaultBrowserSettings(),
    openInApp: (url, packageName) => NativeShell.openInApp(url, packageName),
    // On iOS the locale is narrowed to the languages that the app is translated into.
    language: () =>
        (Platform.OS === 'ios' && Settings.get('AppleLanguages')?.[0]) ||
        Intl.DateTimeFormat().resolvedOptions().locale,
    tick: () => NativeShell.tick(),
    setKeyboardLearning: allowed => NativeShell.setKeyboardLearning(allowed),
};
