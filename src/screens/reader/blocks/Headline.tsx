import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { type Article, paragraphsOf } from '../../../core/reader/article';
import { minutesToRead } from '../../../core/reader/writing';
import { SPACE } from '../../../theme/tokens';
import { useReadingFont } from '../context';
import { MARK_MARGIN, Passage } from './Passage';
import { Prose, useDirection } from './Prose';

interface HeadlineProps {
    article: Article;
    isCurrent: boolean;
}

/** The article's title, who wrote it, and how long it takes to read. */
export function Headline({ article: { title, byline, blocks }, isCurrent }: HeadlineProps): ReactElement {
    const { t } = useTranslation();
    const font = useReadingFont(1.6);
    const { isFlipped } = useDirection([]);
    const minutes = useMemo(() => minutesToRead(paragraphsOf(blocks).join(' ')), [blocks]);
    return (
        <>
            <Passage isCurrent={isCurrent}>
                <Prose role="heading" weight="bold" spans={[{ text: title }]} style={[font, styles.title]} />
            </Passage>
            <View style={[styles.facts, isFlipped && styles.flipped]}>
                {byline !== '' && <Prose size="small" weight="medium" spans={[{ text: byline }]} />}
                <Text size="small" tone="muted">
                    {t('reader.minutes', { minutes })}
                </Text>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    title: { paddingVertical: 6 },
    facts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: SPACE.small,
        paddingHorizontal: MARK_MARGIN,
        paddingTop: SPACE.tight,
        paddingBottom: SPACE.small,
    },
    flipped: { flexDirection: 'row-reverse' },
});
