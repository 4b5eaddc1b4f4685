import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyCard } from '../../components';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAttempt } from '../../hooks/useStore';

interface DeletionCardProps {
    count: number;
    titles: string[];
}

const TITLE_LENGTH = 40;

/** Asks about the many bookmarks that a sync would delete. */
export function DeletionCard({ count, titles }: DeletionCardProps): ReactElement {
    const { t } = useTranslation();
    const { sync } = useEnvironment().runtime;
    const attempt = useAttempt();
    const quoted = titles.map(title => `“${title.slice(0, TITLE_LENGTH)}${title.length > TITLE_LENGTH ? '…' : ''}”`);
    return (
        <EmptyCard
            icon="delete"
            tone="warning"
            title={t('sync.deletion.title', { count })}
            hint={t('sync.deletion.hint', { titles: quoted.join(', ') })}>
            {(['keep', 'delete'] as const).map(answer => (
                <Button
                    key={answer}
                    kind={answer === 'keep' ? 'outlined' : 'destructive'}
                    label={t(`sync.deletion.${answer}`)}
                    onPress={() => attempt(() => sync.answerDeletion(answer))}
                />
            ))}
        </EmptyCard>
    );
}
