import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import type { Accent } from '../../core/settings';
import type { Tab } from '../../core/tabs/tab';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { moveToGroup } from '../../store/tabs/groups';
import { selectGroups } from '../../store/tabs/selectors';
import { RADIUS, SPACE } from '../../theme/tokens';
import { DropZone } from './drag/DropZone';
import { GroupLabel } from './GroupLabel';

interface GroupTrayProps {
    held: Tab;
    onNewGroup(): void;
}

/** More would cover the grid. A tab's own menu has them all. */
const OFFERED_GROUPS = 6;

function Slot({ onDrop, ...label }: { text: string; color?: Accent; onDrop(): void }): ReactElement {
    return (
        <DropZone isOnTop onDrop={onDrop} style={[styles.slot, { backgroundColor: useTheme().raised }]}>
            <GroupLabel {...label} />
        </DropZone>
    );
}

/** Brings the groups within reach of a held tab, however far they are scrolled away. */
export function GroupTray({ held, onNewGroup }: GroupTrayProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const others = useAppSelector(selectGroups).filter(group => group.id !== held.groupId);
    return (
        <Card style={styles.tray}>
            {others.slice(-OFFERED_GROUPS).map(({ id, name, color }) => (
                <Slot key={id} text={name} color={color} onDrop={() => dispatch(moveToGroup(held.id, id))} />
            ))}
            {held.groupId !== null && (
                <Slot text={t('tabs.group.none')} onDrop={() => dispatch(moveToGroup(held.id, null))} />
            )}
            <Slot text={t('tabs.group.add')} onDrop={onNewGroup} />
        </Card>
    );
}

const styles = StyleSheet.create({
    tray: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: SPACE.small,
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: 8,
        padding: 8,
    },
    slot: {
        flexGrow: 1,
        flexBasis: '40%',
        minHeight: 52,
        flexDirection: 'row',
        justifyContent: 'center',
        paddingHorizontal: SPACE.small,
        borderRadius: RADIUS.card,
    },
});
