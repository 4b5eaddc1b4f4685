import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Choice, ChoiceSheet } from '../../../components';
import { displayOrigin } from '../../../core/address/display';
import { NEW_TAB_URL } from '../../../core/address/url';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectIsIncognito, selectRecentTabs } from '../../../store/tabs/selectors';
import { openInSplit, splitWith } from '../../../store/tabs/split';
import { tabName } from '../../tabs/tabName';

interface SplitSheetProps {
    onClose(): void;
}

/** Any other tab can be picked in the tab grid. */
const OFFERED_TABS = 6;

/** Asks what to show beside the page: a new tab, or one of those last used. */
export function SplitSheet({ onClose }: SplitSheetProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const activeId = useAppSelector(state => state.tabs.activeId);
    const recent = useAppSelector(state => selectRecentTabs(state, selectIsIncognito(state)));
    const offered = recent.filter(tab => tab.id !== activeId && tab.url !== NEW_TAB_URL).slice(0, OFFERED_TABS);
    const choices: Choice[] = [
        { icon: 'add', title: t('tabs.add.normal'), onPress: () => dispatch(openInSplit()) },
        ...offered.map((tab): Choice => ({
            icon: 'globe',
            title: tabName(tab, t),
            detail: displayOrigin(tab.url),
            onPress: () => dispatch(splitWith(tab.id)),
        })),
    ];
    return <ChoiceSheet title={t('tabs.split.choose')} choices={choices} onClose={onClose} />;
}
