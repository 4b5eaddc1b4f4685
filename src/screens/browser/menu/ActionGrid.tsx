import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, Touchable } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { laidOut } from '../../../core/layout';
import { useAppSelector } from '../../../hooks/useStore';
import { tint } from '../../../theme/palette';
import { SPACE } from '../../../theme/tokens';
import type { ActionId } from '../actions';
import { MENU_RULES } from '../layouts';
import { useAction } from '../useAction';

function GridItem({ id }: { id: ActionId }): ReactElement {
    const { icon, ...control } = useAction(id);
    const isActive = control['aria-checked'];
    const ground = tint(useTheme().accent);
    return (
        <Touchable {...control} style={styles.item}>
            <Card style={[styles.tile, isActive && { backgroundColor: ground, borderColor: ground }]}>
                <Icon name={icon} size={22} tone={isActive ? 'accent' : 'text'} />
            </Card>
            <Text size="small" centered>
                {control.label}
            </Text>
        </Touchable>
    );
}

/** The actions that the user has put in the menu. */
export function ActionGrid(): ReactElement {
    const ids = useAppSelector(state => state.settings.menu);
    return (
        <View style={styles.grid}>
            {laidOut(ids, MENU_RULES).map(id => (
                <GridItem key={id} id={id} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.medium, paddingVertical: SPACE.tight },
    item: { width: '25%', alignItems: 'center', gap: 6 },
    tile: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
