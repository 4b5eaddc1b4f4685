import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import type { TextBlock } from '../../../core/reader/article';
import { useReadingFont } from '../context';
import { Prose, useDirection } from './Prose';

interface ParagraphProps {
    block: TextBlock;
}

/** Each kind's size against the body's, and the space above and below it against its own size. */
const MEASURES = {
    paragraph: { scale: 1, above: 0.45, below: 0.45 },
    item: { scale: 1, above: 0.2, below: 0.2 },
    heading: { scale: 1.3, above: 0.8, below: 0.15 },
    subheading: { scale: 1.1, above: 0.8, below: 0.15 },
    caption: { scale: 0.8, above: 0, below: 0.7 },
};

/** A paragraph, heading or caption, with the bar of its quotation and the marker of its list. */
export function Paragraph({ block: { kind, spans, isQuoted, depth = 0, marker = '' } }: ParagraphProps): ReactElement {
    const { accent } = useTheme();
    const isHeading = kind === 'heading' || kind === 'subheading';
    const { scale, above, below } = MEASURES[isHeading || kind === 'caption' ? kind : depth ? 'item' : 'paragraph'];
    const font = useReadingFont(scale);
    const { isFlipped } = useDirection(spans);
    const em = font.fontSize;
    const setting = [font, { paddingTop: above * em, paddingBottom: below * em }];
    return (
        <View role={isQuoted ? 'note' : undefined} style={isFlipped ? styles.flipped : styles.row}>
            {isQuoted && <View style={[styles.bar, { backgroundColor: accent }]} />}
            <View style={{ width: (Math.max(0, depth - 1) * 1.2 + (isQuoted ? 0.8 : 0)) * em }} />
            {depth > 0 && <Prose tone="muted" spans={[{ text: marker }]} style={[setting, { minWidth: 1.6 * em }]} />}
            <Prose
                role={isHeading ? 'heading' : undefined}
                weight={isHeading ? 'bold' : 'regular'}
                tone={kind === 'caption' ? 'muted' : 'text'}
                spans={spans}
                style={[setting, styles.text]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    flipped: { flexDirection: 'row-reverse' },
    bar: { width: 3 },
    text: { flex: 1 },
});
