import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { gridLines } from '../../core/tabs/grid';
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
    const [firstActive] = useState(() =>
        lines.findIndex(line => line.kind === 'cards' && line.tabs.some(tab => tab.id === activeId)),
    );
    return (
        <FlashList
            data={lines}
            keyExtractor={line => line.key}
            getItemType={line => line.kind}
            renderItem={({ item }) => <GridRow line={item} columns={columns} onOpen={onOpen} />}
            initialScrollIndex={firstActive > 1 ? firstActive - 1 : undefined}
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
