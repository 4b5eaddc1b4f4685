import type { ComponentProps, ReactElement } from 'react';
import { I18nManager, Text as NativeText, StyleSheet } from 'react-native';
import { CODE_FONT, Text } from '../../../components/display/Text';
import { useTheme } from '../../../context/ThemeContext';
import { useProvided } from '../../../context/useProvided';
import { plainText, type Span } from '../../../core/reader/article';
import { isRightToLeft } from '../../../core/reader/writing';
import { SurroundingsContext } from '../context';

interface ProseProps extends ComponentProps<typeof Text> {
    spans: Span[];
}

/** Android takes a paragraph's direction from its first letter, which this stands in for. */
const RIGHT_TO_LEFT_MARK = '\u200f';

/** Which way a text runs, and whether that is against the way that the app is laid out. */
export function useDirection(spans: Span[]): { isLeftward: boolean; isFlipped: boolean } {
    const article = useProvided(SurroundingsContext);
    const isLeftward = isRightToLeft(plainText(spans)) ?? article.isRightToLeft;
    return { isLeftward, isFlipped: isLeftward !== I18nManager.getConstants().isRTL };
}

/** Text of the article, with its emphasis and links, in its own direction. */
export function Prose({ spans, style, ...rest }: ProseProps): ReactElement {
    const { accent, raised } = useTheme();
    const { openLink } = useProvided(SurroundingsContext);
    const { isLeftward, isFlipped } = useDirection(spans);
    const direction = [isLeftward ? styles.leftward : styles.rightward, isFlipped && styles.flipped];
    return (
        <Text selectable {...rest} style={[direction, style]}>
            {isLeftward && RIGHT_TO_LEFT_MARK}
            {spans.map(({ text, bold, italic, code, struck, href }, index) => (
                <NativeText
                    key={index}
                    {...(href && { role: 'link', onPress: () => openLink(href) })}
                    style={[
                        bold && styles.bold,
                        italic && styles.italic,
                        code && { fontFamily: CODE_FONT, backgroundColor: raised },
                        href !== undefined && [styles.link, { color: accent }],
                        struck && styles.struck,
                    ]}>
                    {text}
                </NativeText>
            ))}
        </Text>
    );
}

const styles = StyleSheet.create({
    leftward: { writingDirection: 'rtl' },
    rightward: { writingDirection: 'ltr' },
    flipped: { textAlign: 'right' },
    bold: { fontWeight: '700' },
    italic: { fontStyle: 'italic' },
    link: { textDecorationLine: 'underline' },
    struck: { textDecorationLine: 'line-through' },
});
