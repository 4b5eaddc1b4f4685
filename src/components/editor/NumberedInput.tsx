import { memo, type ReactElement, type Ref, useEffect, useRef } from 'react';
import { PixelRatio, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { tint } from '../../theme/palette';
import { SPACE } from '../../theme/tokens';
import { Input, type InputProps } from '../controls/Input';
import { Text } from '../display/Text';

interface NumberedInputProps extends Pick<InputProps, 'label' | 'placeholder' | 'readOnly' | 'onChangeText'> {
    value: string;
    firstLine: number;
    faultyLines: Set<number>;
    /** Each new object scrolls to its line. */
    sought: { line: number } | null;
}

interface LineProps {
    number: number;
    text: string;
    gutter: number;
    isFaulty: boolean;
    ref?: Ref<View>;
}

const LINE_HEIGHT = 20;
const DIGIT_WIDTH = 8;

const Line = memo(function NumberedLine({ number, text, gutter, isFaulty, ref }: LineProps): ReactElement {
    const { danger } = useTheme();
    return (
        <View ref={ref} collapsable={false} style={[styles.line, isFaulty && { backgroundColor: tint(danger) }]}>
            <Text
                size="small"
                face="code"
                tone={isFaulty ? 'danger' : 'muted'}
                style={[styles.number, { width: gutter }]}>
                {number}
            </Text>
            <Text size="small" face="code" textBreakStrategy="simple" style={styles.copy}>
                {text}
            </Text>
        </View>
    );
});

/** An input that lies over an unseen copy of its lines. The copy wraps as the input does, and so places the numbers. */
export function NumberedInput({ firstLine, faultyLines, sought, ...input }: NumberedInputProps): ReactElement {
    const scroller = useRef<ScrollView>(null);
    const sheet = useRef<View>(null);
    const soughtLine = useRef<View>(null);
    const lines = input.value.split(/\r?\n/);
    const digits = Math.max(2, String(firstLine + lines.length).length);
    const gutter = digits * DIGIT_WIDTH * PixelRatio.getFontScale() + SPACE.large;

    useEffect(() => {
        if (sought && sheet.current) {
            soughtLine.current?.measureLayout(sheet.current, (_, y) =>
                scroller.current?.scrollTo({ y: Math.max(0, y - 2 * LINE_HEIGHT), animated: false }),
            );
        }
    }, [sought]);

    return (
        <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
            <View ref={sheet} collapsable={false} style={styles.grow}>
                <View aria-hidden style={styles.lines}>
                    {lines.map((text, i) => (
                        <Line
                            key={i}
                            ref={firstLine + i === sought?.line ? soughtLine : undefined}
                            number={firstLine + i}
                            text={text}
                            gutter={gutter}
                            isFaulty={faultyLines.has(firstLine + i)}
                        />
                    ))}
                </View>
                <Input
                    {...input}
                    content="code"
                    multiline
                    scrollEnabled={false}
                    // With any other keyboard, iOS turns straight quotes into curly ones.
                    keyboardType="ascii-capable"
                    smartInsertDelete={false}
                    textBreakStrategy="simple"
                    style={[styles.input, { left: gutter }]}
                />
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    grow: { flexGrow: 1 },
    lines: { paddingTop: SPACE.small, paddingBottom: 3 * LINE_HEIGHT },
    line: { flexDirection: 'row', paddingRight: SPACE.small },
    number: { flexShrink: 0, paddingRight: SPACE.small, textAlign: 'right', lineHeight: LINE_HEIGHT },
    copy: { flex: 1, minWidth: 0, lineHeight: LINE_HEIGHT, opacity: 0 },
    input: {
        position: 'absolute',
        top: SPACE.small,
        right: SPACE.small,
        bottom: 0,
        lineHeight: LINE_HEIGHT,
        textAlignVertical: 'top',
    },
});
