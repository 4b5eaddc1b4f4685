import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { type GridLine, gridLines } from '../../core/tabs/grid';
import type { Tab, TabGroup } from '../../core/tabs/tab';
import { useAppSelector } from '../../hooks/useStore';
import { DragArea } from './drag/DragArea';
import { GridRow } from './GridRow';
import { GroupTray } from './GroupTray';
import { TabLabel } from './TabCard';
import type { TabsOverlay } from './TabsOverlays';

interface TabGridProps {
    tabs: Tab[];
    groups: TabGroup[];
    onOpen(overlay: TabsOverlay): void;
}

const LEAST_CARD_WIDTH = 150;
const NO_ANCHORING = { disabled: true };

function Lines({ tabs, groups, columns, onOpen }: TabGridProps & { columns: number }): ReactElement {
    const activeId = useAppSelector(state => state.tabs.activeId);
    const lines = useMemo(() => gridLines(tabs, groups, columns), [tabs, groups, columns]);
    const list = useRef<FlashListRef<GridLine>>(null);
    const activeLine = lines.findIndex(line => line.kind === 'cards' && line.tabs.some(tab => tab.id === activeId));
    const topLine = Math.max(0, activeLine - 1);
    const [firstTopLine] = useState(topLine);
    const shownColumns = useRef(columns);

    // When the phone turns, the old scroll offset would show quite other tabs.
    useEffect(() => {
        if (shownColumns.current !== columns) {
            shownColumns.current = columns;
            void list.current?.scrollToIndex({ index: topLine, animated: false });
        }
    }, [columns, topLine]);

    return (
        <FlashList
            ref={list}
            data={lines}
            keyExtractor={line => line.key}
            getItemType={line => line.kind}
            renderItem={({ item }) => <GridRow line={item} columns={columns} onOpen={onOpen} />}
            initialScrollIndex={firstTopLine || undefined}
            maintainVisibleContentPosition={NO_ANCHORING}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.content}
        />
    );
}

/** The tabs by group, opened at the active one. Only the lines in view are mounted. */
export function TabGrid(props: TabGridProps): ReactElement {
    const { accent } = useTheme();
    const [width, setWidth] = useState(0);
    return (
        <DragArea
            renderGhost={tab => (
                <Card style={{ borderColor: accent }}>
                    <TabLabel tab={tab} />
                </Card>
            )}
            renderTray={tab =>
                !tab.incognito && (
                    <GroupTray held={tab} onNewGroup={() => props.onOpen({ kind: 'newGroup', tabIds: [tab.id] })} />
                )
            }>
            <View style={styles.fill} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
                {width > 0 && <Lines {...props} columns={Math.max(2, Math.floor(width / LEAST_CARD_WIDTH))} />}
            </View>
        </DragArea>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    // The last cards can be scrolled clear of a notice.
    content: { paddingBottom: 120 },
});
