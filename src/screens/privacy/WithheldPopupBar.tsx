import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Text } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { displayOrigin } from '../../core/address/display';
import { isWebUrl } from '../../core/address/url';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { selectPage } from '../../store/pages/selectors';
import { dismissWithheldPopup, openWithheldPopup } from '../../store/privacy/sites';
import { PAGE_MARGIN, SPACE } from '../../theme/tokens';

/** Says that the page's pop-up was kept shut, and can open it. */
export function WithheldPopupBar(): ReactElement | null {
    const { t } = useTranslation();
    const { card, border } = useTheme();
    const attempt = useAttempt();
    const url = useAppSelector(state => selectPage(state).withheldPopup);
    if (url === null) {
        return null;
    }
    const open = (always: boolean): unknown => attempt(openWithheldPopup(always));
    return (
        <View role="status" aria-live="polite" style={[styles.bar, { backgroundColor: card, borderColor: border }]}>
            <View style={styles.texts}>
                <Text weight="medium">{t('privacy.popup.withheld')}</Text>
                {isWebUrl(url) && (
                    <Text size="small" tone="muted" numberOfLines={1} ellipsizeMode="head">
                        {displayOrigin(url)}
                    </Text>
                )}
            </View>
            <Button kind="plain" label={t('privacy.popup.always')} onPress={() => open(true)} style={styles.button} />
            {isWebUrl(url) && (
                <Button kind="plain" label={t('common.open')} onPress={() => open(false)} style={styles.button} />
            )}
            <IconButton
                kind="plain"
                icon="close"
                tone="muted"
                label={t('privacy.popup.dismiss')}
                onPress={() => attempt(dismissWithheldPopup())}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        padding: SPACE.tight,
        paddingStart: PAGE_MARGIN,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    texts: { flex: 1, minWidth: 110 },
    button: { paddingHorizontal: SPACE.small },
});
