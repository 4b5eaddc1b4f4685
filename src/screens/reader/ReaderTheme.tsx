import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { ThemeContext, useTheme } from '../../context/ThemeContext';
import { useSetting } from '../../hooks/useSetting';
import { createTheme, INCOGNITO_THEME } from '../../theme/palette';
import { SEPIA_THEME } from '../../theme/sepia';

interface ReaderThemeProps {
    incognito: boolean;
    children: ReactNode;
}

/** Gives the reader, with its sheets, the colours chosen for reading. */
export function ReaderTheme({ incognito, children }: ReaderThemeProps): ReactElement {
    const appTheme = useTheme();
    const isFocused = useIsFocused();
    const [choice] = useSetting('readerTheme');
    const [accent] = useSetting('accent');
    const theme = useMemo(() => {
        if (choice === 'app') {
            return incognito ? INCOGNITO_THEME : appTheme;
        }
        return choice === 'sepia' ? SEPIA_THEME : createTheme(choice, accent);
    }, [choice, accent, incognito, appTheme]);
    return (
        <ThemeContext value={theme}>
            {isFocused && <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />}
            <View style={[styles.ground, { backgroundColor: theme.page }]}>{children}</View>
        </ThemeContext>
    );
}

const styles = StyleSheet.create({
    ground: { flex: 1 },
});
