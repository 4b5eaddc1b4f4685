import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DeviceContext } from './src/context/DeviceContext';
import type { WinnowApp } from './src/createApp';
import { EnvironmentContext } from './src/hooks/useEnvironment';
import { Root } from './src/navigation/Root';

interface AppProps {
    app: WinnowApp;
}

/** Shows a running app. */
export function App({ app }: AppProps): ReactElement {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <Provider store={app.store}>
                    <I18nextProvider i18n={app.i18n}>
                        <EnvironmentContext value={app}>
                            <DeviceContext value={app.services.shell}>
                                <Root />
                            </DeviceContext>
                        </EnvironmentContext>
                    </I18nextProvider>
                </Provider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
