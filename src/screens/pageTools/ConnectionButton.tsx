import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyCard, Icon, IconButton, Sheet } from '../../components';
import { displayOrigin } from '../../core/address/display';
import { useAppSelector } from '../../hooks/useStore';
import { selectShownUrl } from '../../store/pages/selectors';
import { selectSecurity } from '../../store/pageTools/selectors';
import { TOUCH_SIZE } from '../../theme/tokens';

const ICON_SIZE = 16;
/** Only a connection with nothing against it gets the closed lock. */
const LOOKS = {
    secure: { icon: 'lock', tone: 'success' },
    mixed: { icon: 'unlocked', tone: 'warning' },
    plain: { icon: 'unlocked', tone: 'warning' },
    unverified: { icon: 'alert', tone: 'danger' },
} as const;

/** The lock in the address bar. A tap says what it means. */
export function ConnectionButton(): ReactElement {
    const { t } = useTranslation();
    const [isExplained, setExplained] = useState(false);
    const security = useAppSelector(selectSecurity);
    const url = useAppSelector(selectShownUrl);
    if (!security) {
        return <Icon name="globe" size={ICON_SIZE} tone="muted" />;
    }
    const { icon, tone } = LOOKS[security];
    const title = t(`pageTools.security.${security}.title`);
    return (
        <>
            <IconButton
                kind="plain"
                icon={icon}
                tone={security === 'secure' ? 'muted' : tone}
                size={ICON_SIZE}
                label={title}
                onPress={() => setExplained(true)}
                style={styles.button}
            />
            {isExplained && (
                <Sheet label={title} onClose={() => setExplained(false)}>
                    <EmptyCard
                        icon={icon}
                        tone={tone}
                        title={title}
                        hint={t(`pageTools.security.${security}.hint`, { site: displayOrigin(url) })}
                    />
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // It takes only its icon's room, and reaches into the gaps on both sides.
    button: { marginHorizontal: (ICON_SIZE - TOUCH_SIZE) / 2 },
});
