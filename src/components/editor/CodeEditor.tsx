import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';
import { earlier, type Excerpt, excerptAround, excerptWithLine, later, wholeOf, withShown } from './excerpt';
import { NumberedInput } from './NumberedInput';

export interface LineError {
    /** Counted from 1. */
    line: number;
    message: string;
}

interface CodeEditorProps {
    label: string;
    value: string;
    onChange?(text: string): void;
    errors?: LineError[];
    placeholder?: string;
    readOnly?: boolean;
}

/** Edits code, with line numbers and errors by line. It fills a `Screen` that does not scroll. */
export function CodeEditor({ value, onChange, errors = [], ...input }: CodeEditorProps): ReactElement {
    const { t } = useTranslation();
    const bar = [styles.bar, { borderColor: useTheme().border }];
    const [held, setHeld] = useState(() => excerptAround(value, 0));
    const [sought, setSought] = useState<{ line: number } | null>(null);
    const excerpt = wholeOf(held) === value ? held : excerptAround(value, held.before.length + 1);
    const { before, shown, after, firstLine } = excerpt;
    const lastLine = firstLine + shown.split('\n').length - 1;
    const soughtError = errors.findIndex(({ line }) => line === sought?.line);
    const position = Math.max(0, soughtError);
    const error = errors.length > 0 && t('editor.error', { ...errors[position] });

    function edit(typed: string): void {
        const edited = withShown(excerpt, typed);
        setHeld(edited);
        onChange?.(wholeOf(edited));
    }

    function turnTo(next: Excerpt, line: number = next.firstLine): void {
        setHeld(next);
        setSought({ line });
    }

    function goTo(line: number): void {
        turnTo(line < firstLine || line > lastLine ? excerptWithLine(value, line) : excerpt, line);
    }

    return (
        <Card style={styles.editor}>
            <NumberedInput
                // A new input for each part, or the system's Undo could write one part over another.
                key={before.length}
                {...input}
                value={shown}
                onChangeText={edit}
                firstLine={firstLine}
                faultyLines={new Set(errors.map(({ line }) => line))}
                sought={sought}
            />
            {error ? (
                <Touchable
                    label={error}
                    accessibilityHint={t('editor.nextError')}
                    aria-live="polite"
                    onPress={() => goTo(errors[(soughtError + 1) % errors.length].line)}
                    style={[bar, styles.error]}>
                    <Icon name="alert" size={16} tone="danger" />
                    <Text size="small" tone="danger" numberOfLines={3} style={styles.text}>
                        {error}
                    </Text>
                    {errors.length > 1 && (
                        <>
                            <Text size="small" tone="muted" face="digits">
                                {t('editor.position', { position: position + 1, total: errors.length })}
                            </Text>
                            <Icon name="down" size={16} tone="muted" />
                        </>
                    )}
                </Touchable>
            ) : null}
            {(before !== '' || after !== '') && (
                <View style={bar}>
                    <IconButton
                        kind="plain"
                        icon="back"
                        label={t('editor.earlier')}
                        disabled={before === ''}
                        onPress={() => turnTo(earlier(excerpt))}
                    />
                    <Text size="small" tone="muted" face="digits" centered style={styles.text}>
                        {t('editor.lines', { firstLine, lastLine })}
                    </Text>
                    <IconButton
                        kind="plain"
                        icon="forward"
                        label={t('editor.later')}
                        disabled={after === ''}
                        onPress={() => turnTo(later(excerpt))}
                    />
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    editor: { flex: 1, marginBottom: SPACE.small },
    bar: { flexDirection: 'row', alignItems: 'center', gap: 8, borderTopWidth: 1 },
    error: { paddingHorizontal: 12, paddingVertical: 6 },
    text: { flex: 1 },
});
