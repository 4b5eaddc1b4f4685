import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../../components';
import { displayOrigin } from '../../../core/address/display';
import { isWebUrl } from '../../../core/address/url';
import { useAppSelector } from '../../../hooks/useStore';
import { selectShownUrl } from '../../../store/pages/selectors';
import { selectActiveTab } from '../../../store/tabs/selectors';
import { SPACE } from '../../../theme/tokens';
import { BookmarkStar } from '../../bookmarks/BookmarkStar';
import { SiteIcon } from '../../library/SiteIcon';
import { tabName } from '../../tabs/tabName';
import { useAction } from '../useAction';

/** The page in view, with the two things most often done to it. It takes no room where there is no page. */
export function PageHeader(): ReactElement | null {
    const { t } = useTranslation();
    const url = useAppSelector(selectShownUrl);
    const tab = useAppSelector(selectActiveTab);
    const share = useAction('share');
    if (!isWebUrl(url)) {
        return null;
    }
    return (
        <View style={styles.header}>
            <SiteIcon url={url} size={40} />
            <View style={styles.texts}>
                <Text weight="medium" numberOfLines={1}>
                    {tabName({ url, title: tab?.url === url ? tab.title : '' }, t)}
                </Text>
                <Text size="small" tone="muted" numberOfLines={1} ellipsizeMode="head">
                    {displayOrigin(url)}
                </Text>
            </View>
            <BookmarkStar />
            <IconButton {...share} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: SPACE.tight },
    texts: { flex: 1, paddingStart: SPACE.tight },
});
