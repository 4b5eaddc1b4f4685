import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { isWebUrl } from '../../core/address/url';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { selectIsLoading, selectPage, selectShownUrl } from '../../store/pages/selectors';
import { reload, stopLoading } from '../../store/pages/thunks';
import { selectActiveTab } from '../../store/tabs/selectors';
import { RADIUS, SPACE } from '../../theme/tokens';
import { BlockedBadge } from '../blocker/BlockedBadge';
import { AddressField } from './AddressField';
import { LoadProgress } from './LoadProgress';

/** The bar above the page. */
export function AddressBar(): ReactElement {
    const { t } = useTranslation();
    const theme = useTheme();
    const attempt = useAttempt();
    const url = useAppSelector(selectShownUrl);
    const isLoading = useAppSelector(selectIsLoading);
    const isConnected = useAppSelector(state => selectActiveTab(state)?.url === url && !selectPage(state).failure);
    const isSecure = url.startsWith('https:');

    const connection =
        isConnected && isWebUrl(url) ? (
            <View role="img" accessible aria-label={t(isSecure ? 'browser.secure' : 'browser.notSecure')}>
                <Icon name={isSecure ? 'lock' : 'unlocked'} size={16} tone={isSecure ? 'muted' : 'warning'} />
            </View>
        ) : (
            <Icon name="globe" size={16} tone="muted" />
        );
    const controls = (
        <>
            {isWebUrl(url) && <BlockedBadge />}
            <IconButton
                kind="plain"
                tone="muted"
                size={18}
                icon={isLoading ? 'close' : 'reload'}
                label={t(isLoading ? 'browser.stop' : 'browser.reload')}
                onPress={() => attempt(isLoading ? stopLoading() : reload())}
            />
        </>
    );
    return (
        <View style={[styles.bar, { borderColor: theme.border }]}>
            <View style={[styles.pill, { backgroundColor: theme.raised }]}>
                <AddressField url={url} leading={connection} trailing={controls} />
            </View>
            <LoadProgress />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { paddingHorizontal: SPACE.small, paddingVertical: 7, borderBottomWidth: StyleSheet.hairlineWidth },
    pill: { borderRadius: RADIUS.control },
});
