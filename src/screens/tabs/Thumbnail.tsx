import { type ReactElement, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { displayOrigin } from '../../core/address/display';
import { NEW_TAB_URL } from '../../core/address/url';
import { pictureSize } from '../../core/pictureSize';
import type { Tab } from '../../core/tabs/tab';
import { SPACE } from '../../theme/tokens';
import { useThumbnail } from './useThumbnail';

interface ThumbnailProps {
    tab: Tab;
}

const FRAME_RATIO = 1.2;
const USUAL_PAGE_RATIO = 0.57;

/** `cover` would crop to the middle of a page, and it is the top that people know it by. */
function PageTop({ uri }: { uri: string }): ReactElement {
    const size = useMemo(() => pictureSize(uri), [uri]);
    const aspectRatio = size ? Math.min(size.width / size.height, FRAME_RATIO) : USUAL_PAGE_RATIO;
    return <Image source={{ uri }} fadeDuration={0} style={[styles.picture, { aspectRatio }]} />;
}

/** How a tab last looked, or whose it is if it has not been in view. */
export function Thumbnail({ tab }: ThumbnailProps): ReactElement {
    const uri = useThumbnail(tab);
    const isNewTab = tab.url === NEW_TAB_URL;
    return (
        <View aria-hidden style={[styles.frame, { backgroundColor: useTheme().raised }]}>
            <Icon name={tab.incognito ? 'incognito' : isNewTab ? 'logo' : 'globe'} size={26} tone="muted" />
            {!isNewTab && (
                <Text size="caption" tone="muted" numberOfLines={1} ellipsizeMode="head" style={styles.origin}>
                    {displayOrigin(tab.url)}
                </Text>
            )}
            {uri !== null && !isNewTab && <PageTop uri={uri} />}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { aspectRatio: FRAME_RATIO, alignItems: 'center', justifyContent: 'center', gap: 6, overflow: 'hidden' },
    origin: { paddingHorizontal: SPACE.small },
    picture: { position: 'absolute', top: 0, left: 0, width: '100%' },
});
