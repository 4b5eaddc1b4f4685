import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Rows, Text } from '../../components';
import { isSwitchedOn, PROTECTIONS } from '../../core/privacy/protections';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import { SPACE } from '../../theme/tokens';

/** Which protections are on, at a glance. */
export function ProtectionsCard(): ReactElement {
    const { t } = useTranslation();
    const { protections } = useEnvironment().runtime.privacy;
    const settings = useAppSelector(state => state.settings);
    const usual = [
        { name: t('privacy.status.names.blocking'), isOn: settings.blockingEnabled },
        ...PROTECTIONS.map(protection => ({
            name: t(`privacy.status.names.${protection}`),
            isOn: protections.isFixed(protection) || isSwitchedOn(settings, protection),
        })),
    ];
    const states = [
        ...usual,
        { name: t('lock.title'), isOn: settings.lockEnabled },
        { name: t('privacy.onExit.title'), isOn: settings.clearOnExit.length > 0 },
    ];
    const on = states.filter(({ isOn }) => isOn).length;
    const areAllOn = on === states.length;
    return (
        <Rows>
            <Row
                icon={on > 0 ? 'shield' : 'shieldOff'}
                iconTone={usual.every(({ isOn }) => isOn) ? 'accent' : 'warning'}
                title={areAllOn ? t('privacy.status.all') : t('privacy.status.some', { on, all: states.length })}
                detail={t('privacy.status.hint')}
            />
            <View style={styles.grid}>
                {states.map(({ name, isOn }) => (
                    <View
                        key={name}
                        accessible
                        aria-label={t(isOn ? 'privacy.status.on' : 'privacy.status.off', { name })}
                        style={styles.state}>
                        <Icon name={isOn ? 'check' : 'close'} size={16} tone={isOn ? 'accent' : 'muted'} />
                        <Text size="small" tone={isOn ? 'text' : 'muted'} style={styles.name}>
                            {name}
                        </Text>
                    </View>
                ))}
            </View>
        </Rows>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.small, padding: SPACE.medium },
    state: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: 8 },
    name: { flex: 1 },
});
