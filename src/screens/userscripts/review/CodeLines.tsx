import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Text } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import type { ChangedLine } from '../../../core/userscripts/changes';
import { tint } from '../../../theme/palette';
import { SPACE } from '../../../theme/tokens';

interface CodeLinesProps {
    lines: ChangedLine[];
}

const LOOKS = {
    added: { sign: '+ ', tone: 'success' },
    removed: { sign: '− ', tone: 'danger' },
    same: { sign: '  ', tone: 'text' },
    gap: { sign: '  ⋯', tone: 'muted' },
} as const;
const FIRST_SHOWN = 60;
const SHOWN_NEXT = 300;
const PIECE_LENGTH = 500;

/** A minified script is one line of megabytes, which no text view could lay out. */
function firstPieces(lines: ChangedLine[], count: number): ChangedLine[] {
    const pieces: ChangedLine[] = [];
    for (const { kind, text } of lines.slice(0, count)) {
        for (let start = 0; (start === 0 || start < text.length) && pieces.length < count; start += PIECE_LENGTH) {
            pieces.push({ kind, text: text.slice(start, start + PIECE_LENGTH) });
        }
    }
    return pieces;
}

/** Code or its changes, a stretch at a time. */
export function CodeLines({ lines }: CodeLinesProps): ReactElement {
    const { t } = useTranslation();
    const theme = useTheme();
    const [count, setCount] = useState(FIRST_SHOWN);
    const pieces = firstPieces(lines, count + 1);
    return (
        <Card style={styles.card}>
            {pieces.slice(0, count).map(({ kind, text }, index) => {
                const { sign, tone } = LOOKS[kind];
                const ground = (kind === 'added' || kind === 'removed') && { backgroundColor: tint(theme[tone]) };
                return (
                    <Text key={index} face="code" size="caption" tone={tone} style={[styles.line, ground]}>
                        {sign + text}
                    </Text>
                );
            })}
            {count < pieces.length && (
                <Button
                    kind="plain"
                    label={t('userscripts.review.showMore')}
                    onPress={() => setCount(count + SHOWN_NEXT)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: SPACE.small },
    line: { paddingHorizontal: SPACE.small, paddingVertical: 1 },
});
