import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { overlay } from '../../store/overlay/slice';
import { selectPage } from '../../store/pages/selectors';
import { selectActiveSite } from '../../store/settings/selectors';
import { tint } from '../../theme/palette';
import { RADIUS, SPACE } from '../../theme/tokens';

/** The count of blocked requests in the address bar. It opens the page's report. */
export function BlockedBadge(): ReactElement {
    const { t } = useTranslation();
    const theme = useTheme();
    const dispatch = useAppDispatch();
    const count = useAppSelector(state => selectPage(state).blockedCount);
    const isOn = useAppSelector(state => state.settings.blockingEnabled && selectActiveSite(state).settings.adblock);
    const tone = isOn ? 'accent' : 'muted';
    return (
        <Touchable
            label={t('blocker.blocked', { count })}
            accessibilityHint={t(isOn ? 'blocker.isOn' : 'blocker.isOff')}
            onPress={() => dispatch(overlay.actions.opened({ kind: 'report' }))}
            style={styles.target}>
            <View style={[styles.ground, { backgroundColor: theme.card }]}>
                <View style={[styles.badge, { backgroundColor: tint(theme[tone]) }]}>
                    <Icon name={isOn ? 'shield' : 'shieldOff'} size={14} tone={tone} />
                    <Text size="small" weight="bold" face="digits" tone={tone}>
                        {isOn ? count : t('common.off')}
                    </Text>
                </View>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center' },
    ground: { borderRadius: RADIUS.badge, overflow: 'hidden' },
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.tight,
        paddingHorizontal: 8,
        paddingVertical: 3,
    },
});
