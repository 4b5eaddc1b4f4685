import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { laidOut } from '../../core/layout';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsIncognito, selectTabsOfKind } from '../../store/tabs/selectors';
import { RADIUS } from '../../theme/tokens';
import type { ActionId } from './actions';
import { TOOLBAR_RULES } from './layouts';
import { useAction } from './useAction';

function ActionButton({ id }: { id: ActionId }): ReactElement {
    const { icon, ...control } = useAction(id);
    const isActive = control['aria-checked'];
    return (
        <Touchable {...control} style={styles.button}>
            <Icon name={icon} size={22} tone={isActive ? 'accent' : 'text'} />
        </Touchable>
    );
}

function TabsButton(): ReactElement {
    const { t } = useTranslation();
    const { text } = useTheme();
    const isIncognito = useAppSelector(selectIsIncognito);
    const count = useAppSelector(state => selectTabsOfKind(state, isIncognito).length);
    return (
        <Touchable
            {...useAction('tabs')}
            accessibilityHint={t(isIncognito ? 'tabs.incognito.open' : 'tabs.open', { count })}
            style={styles.button}>
            {isIncognito && <Icon name="incognito" size={16} tone="accent" />}
            <View style={[styles.count, { borderColor: text }]}>
                <Text size="caption" weight="bold" face="digits" maxFontSizeMultiplier={1.3}>
                    {count}
                </Text>
            </View>
        </Touchable>
    );
}

/** The actions under the thumb. */
export function Toolbar(): ReactElement {
    const { card, border } = useTheme();
    const ids = useAppSelector(state => state.settings.toolbar);
    return (
        <SafeAreaView
            role="toolbar"
            edges={['bottom']}
            style={[styles.bar, { backgroundColor: card, borderColor: border }]}>
            {laidOut(ids, TOOLBAR_RULES).map(id =>
                id === 'tabs' ? <TabsButton key={id} /> : <ActionButton key={id} id={id} />,
            )}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
    button: { flex: 1, height: 54, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 3 },
    count: {
        minWidth: 21,
        minHeight: 21,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 2,
        borderWidth: 1.6,
        borderRadius: RADIUS.badge,
    },
});
