import { useTranslation } from 'react-i18next';
import { OWN_RULES_ID } from '../../core/filters/list';
import { useAppSelector } from '../../hooks/useStore';

/** What to call the list that a verdict names. */
export function useListName(id: string | undefined): string {
    const { t } = useTranslation();
    const name = useAppSelector(state => state.blocker.lists.find(list => list.id === id)?.name);
    return name ?? t(id === OWN_RULES_ID ? 'blocker.custom.title' : 'blocker.removedList');
}
