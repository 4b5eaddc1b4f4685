import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { useProvided } from '../../../context/useProvided';
import { pictureSize } from '../../../core/pictureSize';
import type { ImageBlock } from '../../../core/reader/article';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { SurroundingsContext } from '../context';

interface PictureProps {
    block: ImageBlock;
}

type Loaded = { uri: string; width: number; height: number } | 'awaited' | 'missing';

const USUAL_RATIO = 1.6;
const TALLEST_RATIO = 0.2;

function useLoaded(src: string): Loaded {
    const { pictures } = useProvided(SurroundingsContext);
    const [loaded, setLoaded] = useState<Loaded>('awaited');
    useEffect(() => {
        function show(uri: string | null): void {
            const size = uri && pictureSize(uri);
            setLoaded(size ? { uri, ...size } : 'missing');
        }
        pictures?.load(src).then(show, () => show(null));
    }, [pictures, src]);
    return loaded;
}

/** A picture of the article, fetched when it comes into view. One that cannot be had leaves its description. */
export function Picture({ block: { src, alt, ratio = USUAL_RATIO } }: PictureProps): ReactElement {
    const { t } = useTranslation();
    const ground = { backgroundColor: useTheme().raised };
    const loaded = useLoaded(src);
    if (loaded === 'awaited') {
        return <View style={[styles.frame, ground, { aspectRatio: Math.max(TALLEST_RATIO, ratio) }]} />;
    }
    if (loaded === 'missing') {
        return (
            <View style={[styles.frame, styles.missing, ground]}>
                <Icon name="image" tone="muted" />
                <Text size="small" tone="muted" style={styles.description}>
                    {alt || t('reader.pictureMissing')}
                </Text>
            </View>
        );
    }
    const { uri, width, height } = loaded;
    const shape = { maxWidth: width, aspectRatio: Math.max(TALLEST_RATIO, width / height) };
    return (
        <View role="img" accessible aria-label={alt || t('reader.picture')} style={[styles.frame, shape]}>
            <Image aria-hidden source={{ uri }} resizeMode="contain" resizeMethod="resize" style={styles.picture} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        alignSelf: 'center',
        width: '100%',
        marginVertical: SPACE.small,
        borderRadius: RADIUS.badge,
        overflow: 'hidden',
    },
    // Diagrams with no ground of their own are drawn for white paper.
    picture: { width: '100%', height: '100%', backgroundColor: 'white' },
    missing: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small, padding: 12 },
    description: { flex: 1 },
});
