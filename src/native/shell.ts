import { AppState, BackHandler } from 'react-native';
import type { Handover, Shell } from '../services/shell';
import NativeShell from './specs/NativeWinnowShell';

export const shell: Shell = {
    onForegroundChange(listener) {
        // iOS is `inactive` under a system dialog, which is not leaving the app.
        let inForeground = AppState.currentState !== 'background';
        const subscription = AppState.addEventListener('change', state => {
            if (state === (inForeground ? 'background' : 'active')) {
                inForeground = !inForeground;
                listener(inForeground);
            }
        });
        return () => subscription.remove();
    },
    onBack(listener) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
        return () => subscription.remove();
    },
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
    tick: () => NativeShell.tick(),
    setKeyboardLearning: allowed => NativeShell.setKeyboardLearning(allowed),
};
