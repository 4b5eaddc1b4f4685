import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Screen, Text } from '../../components';
import { readableHost } from '../../core/address/display';
import { hostOf } from '../../core/address/url';
import { type Article, type Block, paragraphsOf } from '../../core/reader/article';
import { isRightToLeft } from '../../core/reader/writing';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAttempt } from '../../hooks/useStore';
import { ArticlePictures } from '../../runtime/reader/articlePictures';
import { openUrl } from '../../store/pages/thunks';
import { SPACE } from '../../theme/tokens';
import { BlockView } from './blocks/BlockView';
import { Headline } from './blocks/Headline';
import { MARK_MARGIN } from './blocks/Passage';
import { type Surroundings, SurroundingsContext } from './context';
import { LookSheet } from './LookSheet';
import { Player } from './Player';
import { TITLE, useReadAloud } from './useReadAloud';

interface ArticleViewProps {
    article: Article;
    tabId: string;
    incognito: boolean;
    startsAloud: boolean;
}

/** Leaves a line or two above the paragraph that is being read. */
const FOLLOW_OFFSET = -64;

function useSurroundings({ url, blocks }: Article, tabId: string): Surroundings {
    const { runtime, services } = useEnvironment();
    const navigation = useNavigation();
    const attempt = useAttempt();
    const [pictures, setPictures] = useState<ArticlePictures | null>(null);
    useEffect(() => {
        const opened = new ArticlePictures(runtime, services.http, tabId, url);
        setPictures(opened);
        return () => opened.close();
    }, [runtime, services, tabId, url]);
    return useMemo(
        () => ({
            pictures,
            isRightToLeft: isRightToLeft(paragraphsOf(blocks.slice(0, 10)).join(' ')) === true,
            openLink(link) {
                navigation.goBack();
                void attempt(openUrl(link));
            },
        }),
        [pictures, blocks, navigation, attempt],
    );
}

/** An article, of which only the blocks in view are mounted, with the controls for reading it aloud. */
export function ArticleView({ article, tabId, incognito, startsAloud }: ArticleViewProps): ReactElement {
    const { t } = useTranslation();
    const surroundings = useSurroundings(article, tabId);
    const { narration, current, startAt } = useReadAloud(article, incognito);
    const [isChoosingLook, setChoosingLook] = useState(false);
    const list = useRef<FlashListRef<Block>>(null);
    const previous = useRef<number | null>(null);
    const wasDragged = useRef(false);

    useEffect(() => {
        if (startsAloud) {
            startAt(TITLE);
        }
    }, [startsAloud, startAt]);

    // The view follows the voice, unless the user has scrolled away from it.
    useEffect(() => {
        const before = Math.max(0, previous.current ?? current ?? 0);
        const shown = list.current?.computeVisibleIndices();
        wasDragged.current &&= !shown || before < shown.startIndex || before > shown.endIndex;
        previous.current = current;
        if (current === TITLE) {
            list.current?.scrollToTop({ animated: true });
        } else if (current !== null && !wasDragged.current) {
            void list.current?.scrollToIndex({ index: current, viewOffset: FOLLOW_OFFSET, animated: true });
        }
    }, [current]);

    function startInView(): void {
        const view = list.current;
        const isPastTitle = view !== null && view.getAbsoluteLastScrollOffset() > view.getFirstItemOffset();
        startAt(isPastTitle ? view.getFirstVisibleIndex() : TITLE);
    }

    const actions = (
        <>
            <IconButton icon="textSize" label={t('reader.look.title')} onPress={() => setChoosingLook(true)} />
            {!narration && (
                <IconButton kind="filled" icon="speak" label={t('reader.speech.start')} onPress={startInView} />
            )}
        </>
    );
    const cutNote = (
        <Text tone="muted" centered style={styles.cut}>
            {t('reader.cut')}
        </Text>
    );
    return (
        <Screen
            title={t('reader.title')}
            subtitle={readableHost(hostOf(article.url))}
            actions={actions}
            scrolls={false}>
            <View role="article" style={styles.article}>
                <SurroundingsContext value={surroundings}>
                    <FlashList
                        ref={list}
                        tabIndex={0}
                        data={article.blocks}
                        extraData={current}
                        getItemType={block => block.kind}
                        renderItem={({ item, index }) => <BlockView block={item} isCurrent={index === current} />}
                        ListHeaderComponent={<Headline article={article} isCurrent={current === TITLE} />}
                        ListFooterComponent={article.isCut ? cutNote : null}
                        onScrollBeginDrag={() => (wasDragged.current = true)}
                        contentContainerStyle={styles.content}
                    />
                </SurroundingsContext>
            </View>
            {narration && <Player narration={narration} />}
            {isChoosingLook && <LookSheet onClose={() => setChoosingLook(false)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    article: { flex: 1, marginHorizontal: SPACE.tight - MARK_MARGIN },
    content: { paddingBottom: SPACE.section },
    cut: { padding: SPACE.large },
});
