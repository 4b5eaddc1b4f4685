import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/palette';
import { FONT_SIZE } from '../../theme/tokens';

interface TextProps extends NativeTextProps {
    size?: keyof typeof FONT_SIZE;
    tone?: Tone;
    weight?: 'regular' | 'medium' | 'bold';
    face?: 'plain' | 'digits' | 'code';
    centered?: boolean;
    'aria-live'?: 'polite' | 'assertive';
}

export const CODE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** Text in one of the theme's sizes and tones. */
export function Text(props: TextProps): ReactElement {
    const { size = 'body', tone = 'text', weight = 'regular', face = 'plain', centered, style, ...rest } = props;
    const look = { color: useTheme()[tone], fontSize: FONT_SIZE[size], lineHeight: Math.round(FONT_SIZE[size] * 1.33) };
    return (
        <NativeText
            {...rest}
            // On a phone, only a View understands `aria-live`.
            accessibilityLiveRegion={rest['aria-live']}
            style={[look, styles[weight], styles[face], centered && styles.centered, style]}
        />
    );
}

const styles = StyleSheet.create({
    regular: { fontWeight: '400' },
    medium: { fontWeight: '500' },
    bold: { fontWeight: '700' },
    plain: {},
    digits: { fontVariant: ['tabular-nums'] },
    code: { fontFamily: CODE_FONT },
    centered: { textAlign: 'center' },
});
