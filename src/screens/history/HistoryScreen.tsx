import dayjs from 'dayjs';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Choice, ChoiceSheet, EmptyCard, IconButton, RowButton, Screen } from '../../components';
import { displayOrigin, readableHost } from '../../core/address/display';
import { hostOf, siteOf } from '../../core/address/url';
import { type HistoryEntry, TIME_RANGES, type TimeRange } from '../../core/library/history';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAttempt } from '../../hooks/useStore';
import { useStoredList } from '../../hooks/useStored';
import type { Stretch } from '../../storage/library/statements';
import { clearHistory, deleteHistoryEntry } from '../../store/library/history';
import { nameOf, PageRow } from '../library/PageRow';
import { SearchedList } from '../library/SearchedList';
import { usePageChoices } from '../library/usePageChoices';
import { ClearHistoryDialog } from '../sync/ClearHistoryDialog';

type OpenDialog =
    | { kind: 'ranges' }
    | { kind: 'entry'; entry: HistoryEntry }
    | { kind: 'clear'; question: string; range: TimeRange; site?: string }
    | null;

/** The pages that were visited, by the day of the last visit. */
export function HistoryScreen(): ReactElement {
    const { t } = useTranslation();
    const { storage, runtime, services } = useEnvironment();
    const attempt = useAttempt();
    const { open, choicesFor } = usePageChoices();
    const [query, setQuery] = useState('');
    const [dialog, setDialog] = useState<OpenDialog>(null);
    const close = (): void => setDialog(null);

    useEffect(() => {
        void runtime.visits.flush();
    }, [runtime]);
    const read = useCallback(
        (stretch: Stretch) => (query.trim() ? storage.history.search(query, stretch) : storage.history.list(stretch)),
        [storage, query],
    );
    const list = useStoredList(storage.history, read);
    const today = dayjs(services.clock.now()).startOf('day');

    function dayOf({ visitedAt }: HistoryEntry): string {
        const day = dayjs(visitedAt).startOf('day');
        const daysAgo = today.diff(day, 'day');
        if (daysAgo === 0 || daysAgo === 1) {
            return t(daysAgo === 0 ? 'history.today' : 'history.yesterday');
        }
        return day.format(t(day.year() === today.year() ? 'history.dayFormat' : 'history.dayAndYearFormat'));
    }

    function choicesOf(entry: HistoryEntry): Choice[] {
        const site = siteOf(hostOf(entry.url));
        const question = t('history.clearSiteQuestion', { site: readableHost(site) });
        return [
            ...choicesFor(entry.url),
            {
                icon: 'delete',
                title: t('common.delete'),
                destructive: true,
                onPress: () => attempt(deleteHistoryEntry(entry)),
            },
            {
                icon: 'globe',
                title: t('history.clearSite', { site: readableHost(site) }),
                destructive: true,
                onPress: () => setDialog({ kind: 'clear', question, range: 'all', site }),
            },
        ];
    }

    function renderRow(entry: HistoryEntry): ReactElement {
        const choose = (): void => setDialog({ kind: 'entry', entry });
        return (
            <PageRow
                url={entry.url}
                title={entry.title}
                detail={`${dayjs(entry.visitedAt).format(t('history.timeFormat'))} · ${displayOrigin(entry.url)}`}
                trailing={
                    <RowButton icon="more" label={t('library.moreFor', { name: nameOf(entry) })} onPress={choose} />
                }
                onPress={() => open(entry.url)}
                onLongPress={choose}
            />
        );
    }

    return (
        <Screen
            title={t('history.title')}
            subtitle={t('history.subtitle')}
            scrolls={false}
            actions={
                <IconButton
                    icon="delete"
                    label={t('history.clear')}
                    disabled={query === '' && list.items?.length === 0}
                    onPress={() => setDialog({ kind: 'ranges' })}
                />
            }>
            <SearchedList
                list={list}
                searchLabel={t('history.search')}
                query={query}
                onQuery={setQuery}
                empty={<EmptyCard icon="history" title={t('history.empty')} hint={t('history.emptyHint')} />}
                renderRow={renderRow}
                sectionOf={dayOf}
            />
            {dialog?.kind === 'entry' && (
                <ChoiceSheet title={nameOf(dialog.entry)} choices={choicesOf(dialog.entry)} onClose={close} />
            )}
            {dialog?.kind === 'ranges' && (
                <ChoiceSheet
                    title={t('history.clear')}
                    onClose={close}
                    choices={TIME_RANGES.map(range => ({
                        title: t(`history.range.${range}`),
                        onPress: () => setDialog({ kind: 'clear', question: t(`history.question.${range}`), range }),
                    }))}
                />
            )}
            {dialog?.kind === 'clear' && (
                <ClearHistoryDialog
                    title={dialog.question}
                    message={t('history.clearWarning')}
                    confirmLabel={t('history.confirmClear')}
                    onConfirm={reach => attempt(clearHistory(dialog.range, reach, dialog.site))}
                    onClose={close}
                />
            )}
        </Screen>
    );
}
