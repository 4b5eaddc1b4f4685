import { useTranslation } from 'react-i18next';
import type { Choice } from '../../components';
import { laidOut } from '../../core/layout';
import { useAppSelector } from '../../hooks/useStore';
import { LINK_ACTIONS, LINK_MENU_RULES, type LinkTarget } from './linkActions';
import { useRunAction } from './useAction';

/** The user's long-press menu, less what does not apply to this target. */
export function useLinkChoices(target: LinkTarget): Choice[] {
    const { t } = useTranslation();
    const runAction = useRunAction();
    const ids = useAppSelector(state => state.settings.linkMenu);
    const { tab } = target;
    return laidOut(ids, LINK_MENU_RULES).flatMap(id => {
        const { icon, subject, isOffered, run } = LINK_ACTIONS[id];
        const url = target[subject];
        if (!url || isOffered?.(url, tab) === false) {
            return [];
        }
        const onPress = (): void => runAction(context => run({ ...context, tab, url }));
        return [{ icon, title: t(`browser.linkActions.${id}`), onPress }];
    });
}
