import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { plainText, type TableBlock } from '../../../core/reader/article';
import { SPACE } from '../../../theme/tokens';
import { useReadingFont } from '../context';
import { Prose, useDirection } from './Prose';

interface TableProps {
    block: TableBlock;
}

const WIDEST_EMS = 14;
const WIDE_CHARACTER = /[\u3000-\ud7af]/g;

/** A guess from each column's longest text, as rows that are laid out apart cannot share a measured width. */
function columnEms({ rows }: TableBlock): number[] {
    const columns = Math.max(0, ...rows.map(row => row.length));
    return Array.from({ length: columns }, (_, column) => {
        const lengths = rows.map(row => plainText(row[column] ?? []).replace(WIDE_CHARACTER, '--').length);
        return Math.min(WIDEST_EMS, 0.5 + 0.62 * Math.max(...lengths));
    });
}

/** A table of data, which scrolls sideways if it must. */
export function Table({ block }: TableProps): ReactElement {
    const { border } = useTheme();
    const { fontSize, lineHeight } = useReadingFont(0.8);
    const { isFlipped } = useDirection([]);
    const widths = columnEms(block).map(ems => ems * fontSize + 2 * SPACE.small);
    return (
        <Card style={styles.card}>
            <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grown}>
                <View role="table" style={styles.grown}>
                    {block.rows.map((row, index) => (
                        <View
                            key={index}
                            role="row"
                            style={[
                                isFlipped ? styles.flipped : styles.row,
                                index > 0 && [styles.ruled, { borderColor: border }],
                            ]}>
                            {widths.map((width, column) => (
                                <Prose
                                    key={column}
                                    role="cell"
                                    spans={row[column] ?? []}
                                    style={[styles.cell, { width, fontSize, lineHeight }]}
                                />
                            ))}
                        </View>
                    ))}
                </View>
            </ScrollView>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { marginVertical: SPACE.small },
    grown: { flexGrow: 1 },
    row: { flexDirection: 'row' },
    flipped: { flexDirection: 'row-reverse' },
    ruled: { borderTopWidth: 1 },
    cell: { flexGrow: 1, paddingHorizontal: SPACE.small, paddingVertical: 8 },
});
