import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { isWebUrl, NEW_TAB_URL } from '../../core/address/url';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { selectIsLoading, selectShownUrl } from '../../store/pages/selectors';
import { reload, stopLoading } from '../../store/pages/thunks';
import { RADIUS, SPACE } from '../../theme/tokens';
import { BlockedBadge } from '../blocker/BlockedBadge';
import { ConnectionButton } from '../pageTools/ConnectionButton';
import { AddressField } from './AddressField';
import { LoadProgress } from './LoadProgress';

/** The bar above the page. */
export function AddressBar(): ReactElement {
    const { t } = useTranslation();
    const theme = useTheme();
    const attempt = useAttempt();
    const url = useAppSelector(selectShownUrl);
    const isLoading = useAppSelector(selectIsLoading);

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
                {url === NEW_TAB_URL ? (
                    <AddressField url="" />
                ) : (
                    <AddressField url={url} leading={<ConnectionButton />} trailing={controls} />
                )}
            </View>
            <LoadProgress />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { paddingHorizontal: SPACE.small, paddingVertical: 7, borderBottomWidth: StyleSheet.hairlineWidth },
    pill: { borderRadius: RADIUS.control },
});
