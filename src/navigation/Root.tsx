import { type ReactElement, useMemo } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from '../components';
import { ThemeContext } from '../context/ThemeContext';
import { useEnvironment } from '../hooks/useEnvironment';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { LockGate } from '../screens/lock/LockGate';
import { Trouble } from '../screens/shell/Trouble';
import { start } from '../store/launch/thunks';
import { createTheme, type Theme } from '../theme/palette';
import { Navigation } from './Navigation';

function useChosenTheme(): Theme {
    const mode = useAppSelector(state => state.settings.theme);
    const accent = useAppSelector(state => state.settings.accent);
    const system = useColorScheme() === 'dark' ? 'dark' : 'light';
    return useMemo(() => createTheme(mode === 'system' ? system : mode, accent), [mode, system, accent]);
}

/** The themed window. It gives way to the keyboard as a whole, so no input, ours or a page's, is ever under it. */
export function Root(): ReactElement {
    const { services } = useEnvironment();
    const dispatch = useAppDispatch();
    const launch = useAppSelector(state => state.launch);
    const theme = useChosenTheme();
    return (
        <ThemeContext value={theme}>
            <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
            <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: theme.page }]}>
                {/* Measured within the padding, so that no room is kept for a system bar that the keyboard covers. */}
                <SafeAreaProvider>
                    <CrashGuard
                        onCrash={error => services.logger.error('A screen failed to render', error)}
                        renderFallback={retry => <Trouble kind="crashed" onRetry={retry} />}>
                        {launch === 'ready' && (
                            <LockGate>
                                <Navigation />
                            </LockGate>
                        )}
                        {launch !== 'ready' && launch !== 'starting' && (
                            <Trouble kind={launch} onRetry={() => dispatch(start())} />
                        )}
                    </CrashGuard>
                </SafeAreaProvider>
            </KeyboardAvoidingView>
        </ThemeContext>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
