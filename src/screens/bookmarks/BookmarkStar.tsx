import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { useStored } from '../../hooks/useStored';
import { bookmarkPage, selectBookmarkableUrl } from '../../store/library/bookmarks';
import { overlay } from '../../store/overlay/slice';

/** Bookmarks the page in view in one tap. It is lit if the page has a bookmark, and then leads to its editor. */
export function BookmarkStar(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const attempt = useAttempt();
    const { bookmarks } = useEnvironment().storage;
    const url = useAppSelector(selectBookmarkableUrl);
    const read = useCallback(() => bookmarks.withUrl(url ?? ''), [bookmarks, url]);
    const bookmark = useStored(bookmarks, read);

    function onPress(): Promise<boolean> {
        return attempt(dispatch => {
            dispatch(overlay.actions.closed());
            return dispatch(bookmarkPage(id => navigation.navigate('EditBookmark', { id })));
        });
    }

    return (
        <IconButton
            icon="star"
            kind={bookmark ? 'filled' : 'outlined'}
            label={t(bookmark ? 'bookmarks.edit' : 'bookmarks.add')}
            disabled={url === null}
            onPress={onPress}
        />
    );
}
