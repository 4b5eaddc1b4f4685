import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { heldBytes, type Segment } from '../../core/downloads/segments';
import { SPACE } from '../../theme/tokens';

interface SegmentBarProps {
    label: string;
    segments: Segment[];
    isMoving: boolean;
}

/** A file from its first byte to its last, with one bar for each connection's share. */
export function SegmentBar({ label, segments, isMoving }: SegmentBarProps): ReactElement | null {
    const theme = useTheme();
    const total = segments[segments.length - 1]?.end;
    if (!total) {
        return null;
    }
    const backgroundColor = isMoving ? theme.accent : theme.muted;
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.floor((heldBytes(segments) * 100) / total)}
            style={styles.bar}>
            {segments.map(({ start, next, end }) => (
                <View
                    key={start}
                    style={[styles.track, { flex: (end - start) / total, backgroundColor: theme.border }]}>
                    <View style={{ width: `${((next - start) * 100) / (end - start)}%`, backgroundColor }} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 2, marginHorizontal: SPACE.medium, marginBottom: 14 },
    track: { flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
});
