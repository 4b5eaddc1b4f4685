import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Rows, Section } from '../../components';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStored } from '../../hooks/useStored';
import { PageRow } from '../library/PageRow';
import { usePageChoices } from '../library/usePageChoices';

const SHOWN = 4;

/** The newest bookmarks, for the new tab page. It takes no room while there are none. */
export function RecentBookmarks(): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { bookmarks } = useEnvironment().storage;
    const { open } = usePageChoices();
    const read = useCallback(() => bookmarks.recent(SHOWN), [bookmarks]);
    const recent = useStored(bookmarks, read);
    if (!recent?.length) {
        return null;
    }
    return (
        <Section
            title={t('bookmarks.recent')}
            action={{ label: t('bookmarks.seeAll'), onPress: () => navigation.navigate('Bookmarks') }}>
            <Rows>
                {recent.map(
                    ({ id, url, title }) =>
                        url && <PageRow key={id} url={url} title={title} onPress={() => open(url)} />,
                )}
            </Rows>
        </Section>
    );
}
