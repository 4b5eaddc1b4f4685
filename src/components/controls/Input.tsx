import { type ReactElement, type Ref, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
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
export function Input({ label, content = 'words', style, onFocus, ref, ...rest }: InputProps): ReactElement {
    const theme = useTheme();
    const device = useProvided(DeviceContext);
    const input = useRef<TextInput>(null);
    const isWords = content === 'words';
    useImperativeHandle(ref, () => input.current as TextInput, []);
    // In a dialog `value` comes one render late, and the old text would be put back meanwhile, moving the cursor.
    const [justTyped, setJustTyped] = useState<string | null>(null);
    useLayoutEffect(() => setJustTyped(null), [justTyped]);
    return (
        <TextInput
            ref={input}
            aria-label={label}
            autoCapitalize={isWords ? 'sentences' : 'none'}
            autoCorrect={isWords && !theme.isPrivate}
            spellCheck={isWords}
            keyboardType={content === 'address' ? 'url' : 'default'}
            keyboardAppearance={theme.scheme}
            placeholderTextColor={theme.muted}
            cursorColor={theme.accent}
            // On iOS this is what colours the cursor. On Android it would hide the selected text.
            selectionColor={Platform.select({ ios: theme.accent })}
            disableFullscreenUI
            onFocus={event => {
                device.setKeyboardLearning(!theme.isPrivate);
                // iOS heeds `selectTextOnFocus` for `focus()`, but not for `autoFocus`.
                if (Platform.OS === 'ios' && rest.selectTextOnFocus) {
                    input.current?.setSelection(0, rest.value?.length ?? 0);
                }
                onFocus?.(event);
            }}
            {...rest}
            value={justTyped ?? rest.value}
            onChangeText={text => {
                setJustTyped(rest.value === undefined ? null : text);
                rest.onChangeText?.(text);
            }}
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
