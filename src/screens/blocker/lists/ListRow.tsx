import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Switch } from '../../../components';
import { timeAgo } from '../../../core/dates';
import { type FilterList, STARTER_LIST_ID } from '../../../core/filters/list';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../../hooks/useStore';

interface ListRowProps {
    list: FilterList;
    onPress?(): void;
}

function statusOf({ id, enabled, failure, lastFetched, ruleCount }: FilterList, now: number, t: TFunction): string {
    if (!enabled) {
        return t('common.off');
    }
    if (failure) {
        const date = dayjs(failure.at).format('D MMM');
        return t(lastFetched === null ? 'blocker.fetchFailed' : 'blocker.updateFailed', { date });
    }
    const rules = t('blocker.rules', { count: ruleCount });
    if (lastFetched === null) {
        return id === STARTER_LIST_ID ? t('blocker.builtIn', { rules }) : t('blocker.notFetched');
    }
    return t('blocker.updated', { rules, when: timeAgo(lastFetched, now) });
}

/** A filter list, how it stands, and its switch. */
export function ListRow({ list, onPress }: ListRowProps): ReactElement {
    const { t } = useTranslation();
    const { runtime, services } = useEnvironment();
    const attempt = useAttempt();
    const isFetching = useAppSelector(state => list.enabled && state.blocker.fetching.includes(list.sourceUrl));
    return (
        <Row
            title={list.name}
            detail={isFetching ? t('blocker.fetching') : statusOf(list, services.clock.now(), t)}
            detailTone={list.enabled && list.failure && !isFetching ? 'danger' : 'muted'}
            onPress={onPress}
            trailing={
                <Switch
                    label={t('blocker.useList', { name: list.name })}
                    value={list.enabled}
                    onChange={enabled => attempt(() => runtime.lists.setEnabled(list.id, enabled))}
                />
            }
        />
    );
}
