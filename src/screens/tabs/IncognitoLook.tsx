import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { ThemeContext, useTheme } from '../../context/ThemeContext';
import { useEnvironment } from '../../hooks/useEnvironment';
import { INCOGNITO_THEME } from '../../theme/palette';

interface IncognitoLookProps {
    isOn: boolean;
    children: ReactNode;
}

/** Gives a screen, with its sheets and dialogs, incognito's own colours, and keeps it out of the app switcher. */
export function IncognitoLook({ isOn, children }: IncognitoLookProps): ReactElement {
    const chosen = useTheme();
    const isFocused = useIsFocused();
    const theme = isOn ? INCOGNITO_THEME : chosen;
    const { switcher } = useEnvironment().runtime;
    useLayoutEffect(() => (isOn ? switcher.conceal() : undefined), [isOn, switcher]);
    return (
        <ThemeContext value={theme}>
            {isOn && isFocused && <StatusBar barStyle="light-content" />}
            <View collapsable={false} style={[styles.fill, { backgroundColor: theme.page }]}>
                {children}
            </View>
        </ThemeContext>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
