import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Sheet, Text, Touchable } from '../../components';
import { knownIds } from '../../core/layout';
import { useAppSelector } from '../../hooks/useStore';
import { SPACE } from '../../theme/tokens';
import { type ActionId, ACTIONS } from './actions';
import { useAction } from './useAction';

interface MenuSheetProps {
    onClose(): void;
}

function MenuItem({ id }: { id: ActionId }): ReactElement {
    const { icon, ...control } = useAction(id);
    return (
        <Touchable {...control} style={styles.item}>
            <Card style={styles.tile}>
                <Icon name={icon} size={22} />
            </Card>
            <Text size="small" centered>
                {control.label}
            </Text>
        </Touchable>
    );
}

/** The actions that are not in the toolbar. */
export function MenuSheet({ onClose }: MenuSheetProps): ReactElement {
    const { t } = useTranslation();
    const ids = useAppSelector(state => state.settings.menu);
    return (
        <Sheet label={t('browser.actions.menu')} onClose={onClose}>
            <View style={styles.grid}>
                {knownIds(ids, ACTIONS).map(id => (
                    <MenuItem key={id} id={id} />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.medium, paddingVertical: SPACE.tight },
    item: { width: '25%', alignItems: 'center', gap: 6 },
    tile: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
