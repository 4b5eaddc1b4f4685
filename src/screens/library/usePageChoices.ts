import { useTranslation } from 'react-i18next';
import type { Choice } from '../../components';
import { useAttempt } from '../../hooks/useStore';
import { browserWanted } from '../../store/overlay/slice';
import { openUrl } from '../../store/pages/thunks';
import { copyLink } from '../../store/privacy/links';
import { openTab } from '../../store/tabs/thunks';
import type { Thunk } from '../../store/types';

interface PageChoices {
    /** Loads the page in the active tab, and returns to the browser. */
    open(url: string): unknown;
    choicesFor(url: string): Choice[];
}

/** What can be done with any page in a list. */
export function usePageChoices(): PageChoices {
    const { t } = useTranslation();
    const attempt = useAttempt();

    function show(opening: Thunk<unknown>): Promise<boolean> {
        return attempt(dispatch => {
            dispatch(browserWanted());
            return dispatch(opening);
        });
    }

    return {
        open: url => show(openUrl(url)),
        choicesFor: url => [
            { icon: 'add', title: t('library.openInNewTab'), onPress: () => show(openTab({ url })) },
            {
                icon: 'incognito',
                title: t('library.openInIncognito'),
                onPress: () => show(openTab({ url, incognito: true })),
            },
            { icon: 'copy', title: t('library.copyLink'), onPress: () => attempt(copyLink(url)) },
        ],
    };
}
