import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Hairline } from './Rows';
import { Section } from './Section';

type PassedOn = 'keyExtractor' | 'onEndReached' | 'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent';

interface LongListProps<Item> extends Pick<FlashListProps<Item>, PassedOn> {
    items: readonly Item[];
    renderRow(item: Item): ReactElement;
    /** Neighbours with the same title share a card under it. */
    sectionOf?(item: Item): string;
}

const NO_ANCHORING = { disabled: true };

/** Looks like `Rows`, and mounts only those in view. It needs a `Screen` that does not scroll. */
export function LongList<Item>({ items, renderRow, sectionOf, ...rest }: LongListProps<Item>): ReactElement {
    const { card, border } = useTheme();
    const sectionAt = (index: number): string | null => (index in items ? (sectionOf?.(items[index]) ?? '') : null);

    function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
        const section = sectionAt(index);
        const isFirst = section !== sectionAt(index - 1);
        const isLast = section !== sectionAt(index + 1);
        const row = (
            <View
                style={[
                    styles.row,
                    isFirst && styles.first,
                    isLast && styles.last,
                    { backgroundColor: card, borderColor: border },
                ]}>
                {!isFirst && <Hairline />}
                {renderRow(item)}
            </View>
        );
        return isFirst && section ? <Section title={section}>{row}</Section> : row;
    }

    return (
        <FlashList
            {...rest}
            data={items}
            renderItem={renderItem}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={NO_ANCHORING}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: SPACE.section },
    row: { borderLeftWidth: 1, borderRightWidth: 1 },
    first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
