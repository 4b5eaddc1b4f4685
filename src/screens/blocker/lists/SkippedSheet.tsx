import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Sheet, SheetHeading, Text } from '../../../components';
import type { SkippedRule } from '../../../core/filters/list';

interface SkippedSheetProps {
    rules: SkippedRule[];
    onClose(): void;
}

const SHOWN_LIMIT = 50;
const CHARACTER_LIMIT = 200;

/** The first of a list's rules that are not applied, each with its reason. */
export function SkippedSheet({ rules, onClose }: SkippedSheetProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Sheet label={t('blocker.list.skipped')} onClose={onClose}>
            <SheetHeading title={t('blocker.list.skipped')} detail={t('blocker.list.skippedHint')} />
            <Rows>
                {rules.slice(0, SHOWN_LIMIT).map(({ text, problem }, i) => (
                    <Row
                        key={i}
                        title={t(`blocker.problems.${problem}`)}
                        detail={text.slice(0, CHARACTER_LIMIT)}
                        lines={3}
                    />
                ))}
            </Rows>
            {rules.length > SHOWN_LIMIT && (
                <Text size="small" tone="muted" centered>
                    {t('blocker.andMore', { count: rules.length - SHOWN_LIMIT })}
                </Text>
            )}
        </Sheet>
    );
}
