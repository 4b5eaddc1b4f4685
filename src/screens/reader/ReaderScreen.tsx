import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button, FullPageMessage, Screen } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import type { Article } from '../../core/reader/article';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsIncognito } from '../../store/tabs/selectors';
import { useLeaveWhen } from '../bookmarks/useLeaveWhen';
import type { Routes } from '../routes';
import { ArticleView } from './ArticleView';
import { ReaderTheme } from './ReaderTheme';

/** A tab's article without the page around it. */
export function ReaderScreen({ route, navigation }: NativeStackScreenProps<Routes, 'Reader'>): ReactElement {
    const { tabId, aloud } = route.params;
    const { t } = useTranslation();
    const { reader } = useEnvironment().runtime;
    const { muted } = useTheme();
    const incognito = useAppSelector(selectIsIncognito);
    const [article, setArticle] = useState<Article | 'awaited' | 'none'>('awaited');
    const isAwaited = article === 'awaited';
    useLeaveWhen(useAppSelector(state => state.tabs.activeId !== tabId));

    useEffect(() => {
        if (isAwaited) {
            void reader.articleOf(tabId).then(found => setArticle(found?.isArticle ? found : 'none'));
        }
    }, [reader, tabId, isAwaited]);

    return (
        <ReaderTheme incognito={incognito}>
            {typeof article === 'object' ? (
                <ArticleView article={article} tabId={tabId} incognito={incognito} startsAloud={aloud} />
            ) : (
                <Screen title={t('reader.title')} scrolls={false}>
                    {isAwaited ? (
                        <ActivityIndicator aria-label={t('reader.loading')} color={muted} style={styles.waiting} />
                    ) : (
                        <FullPageMessage
                            icon="reader"
                            title={t('reader.unreadable.title')}
                            hint={t('reader.unreadable.hint')}>
                            <Button label={t('reader.unreadable.leave')} onPress={() => navigation.goBack()} />
                            <Button
                                kind="plain"
                                label={t('reader.unreadable.retry')}
                                onPress={() => setArticle('awaited')}
                            />
                        </FullPageMessage>
                    )}
                </Screen>
            )}
        </ReaderTheme>
    );
}

const styles = StyleSheet.create({
    waiting: { flex: 1 },
});
