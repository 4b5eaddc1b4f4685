import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Section } from '../../components';
import { timeAgo } from '../../core/dates';
import { CATEGORIES, type Category } from '../../core/sync/records';
import type { Tally } from '../../core/sync/status';
import { useEnvironment } from '../../hooks/useEnvironment';
import { CATEGORY_ICONS } from './categoryIcons';

interface LastChangesProps {
    at: number;
    tallies: Partial<Record<Category, Tally>>;
}

const DIRECTIONS = ['received', 'deleted', 'sent'] as const;

/** What was changed by the last sync that changed anything. */
export function LastChanges({ at, tallies }: LastChangesProps): ReactElement {
    const { t } = useTranslation();
    const { clock } = useEnvironment().services;
    const describe = (tally: Tally): string =>
        DIRECTIONS.filter(direction => tally[direction] > 0)
            .map(direction => t(`sync.tally.${direction}`, { count: tally[direction] }))
            .join(' · ');
    return (
        <Section title={t('sync.lastChanges', { when: timeAgo(at, clock.now()) })}>
            <Rows>
                {CATEGORIES.flatMap(category => {
                    const tally = tallies[category];
                    const title = t(`sync.category.${category}`);
                    return tally ? (
                        <Row key={category} icon={CATEGORY_ICONS[category]} title={title} detail={describe(tally)} />
                    ) : (
                        []
                    );
                })}
            </Rows>
        </Section>
    );
}
