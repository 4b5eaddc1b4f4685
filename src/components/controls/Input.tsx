import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { DeviceContext } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import { useProvided } from '../../context/useProvided';
import { FONT_SIZE, TOUCH_SIZE } from '../../theme/tokens';
import { CODE_FONT } from '../display/Text';

export interface InputProps extends TextInputProps {
    label: string;
    /** Chooses the keyboard. Only `words` is corrected and capitalised. */
    content?: 'words' | 'address' | 'code';
    ref?: Ref<TextInput>;
}

/** A bare text input in the theme's colours. */
export function Input({ label, content = 'words', style, onFocus, ...rest }: InputProps): ReactElement {
    const theme = useTheme();
    const device = useProvided(DeviceContext);
    const isWords = content === 'words';
    return (
        <TextInput
            aria-label={label}
            autoCapitalize={isWords ? 'sentences' : 'none'}
            autoCorrect={isWords && !theme.isPrivate}
            spellCheck={isWords}
            keyboardType={content === 'address' ? 'url' : 'default'}
            keyboardAppearance={theme.scheme}
            placeholderTextColor={theme.muted}
            cursorColor={theme.accent}
            disableFullscreenUI
            onFocus={event => {
                device.setKeyboardLearning(!theme.isPrivate);
                onFocus?.(event);
            }}
            {...rest}
            style={[styles.input, content === 'code' && styles.code, { color: theme.text }, style]}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        minWidth: 0,
        minHeight: TOUCH_SIZE,
        padding: 0,
        fontSize: FONT_SIZE.body,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    code: { fontFamily: CODE_FONT, fontSize: FONT_SIZE.small },
});
