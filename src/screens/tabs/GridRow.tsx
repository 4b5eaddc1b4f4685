import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text, Touchable } from '../../components';
import type { GridLine } from '../../core/tabs/grid';
import type { Tab } from '../../core/tabs/tab';
import { useAppDispatch } from '../../hooks/useStore';
import { moveToGroup } from '../../store/tabs/groups';
import { SPACE, TOUCH_SIZE } from '../../theme/tokens';
import { DropZone } from './drag/DropZone';
import { GroupLabel } from './GroupLabel';
import { TabCard } from './TabCard';
import type { TabsOverlay } from './TabsOverlays';

interface GridRowProps {
    line: GridLine;
    columns: number;
    onOpen(overlay: TabsOverlay): void;
}

/** One line of the grid. A tab that is dropped anywhere on it joins its group. */
export function GridRow({ line, columns, onOpen }: GridRowProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { group } = line;

    function take(dropped: Tab, beneath?: Tab): void {
        if (beneath && beneath.id !== dropped.id && !group && dropped.groupId === null && !dropped.incognito) {
            onOpen({ kind: 'newGroup', tabIds: [beneath.id, dropped.id] });
        } else {
            dispatch(moveToGroup(dropped.id, group?.id ?? null));
        }
    }

    switch (line.kind) {
        case 'heading':
            return (
                <DropZone onDrop={take} style={styles.heading}>
                    <GroupLabel
                        color={group?.color}
                        text={t('tabs.counted', { name: group?.name ?? t('tabs.others'), count: line.count })}
                    />
                    {group && (
                        <Touchable
                            label={t('tabs.group.editNamed', { name: group.name })}
                            onPress={() => onOpen({ kind: 'group', group })}
                            style={styles.edit}>
                            <Text size="small" weight="medium" tone="accent">
                                {t('common.edit')}
                            </Text>
                        </Touchable>
                    )}
                </DropZone>
            );
        case 'vacancy':
            return (
                <DropZone onDrop={take} style={styles.line}>
                    <Card padded>
                        <Text size="small" tone="muted" centered>
                            {t('tabs.group.empty')}
                        </Text>
                    </Card>
                </DropZone>
            );
        case 'cards':
            return (
                <View style={[styles.line, styles.cards]}>
                    {Array.from({ length: columns }, (_, i): Tab | undefined => line.tabs[i]).map((tab, column) => (
                        <DropZone key={column} onDrop={dropped => take(dropped, tab)} style={styles.cell}>
                            {tab && <TabCard tab={tab} onOptions={() => onOpen({ kind: 'tab', tabId: tab.id })} />}
                        </DropZone>
                    ))}
                </View>
            );
    }
}

const styles = StyleSheet.create({
    heading: {
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: 2,
    },
    edit: { alignItems: 'flex-end', justifyContent: 'center' },
    line: { marginBottom: SPACE.small },
    cards: { flexDirection: 'row', gap: SPACE.small },
    cell: { flex: 1 },
});
