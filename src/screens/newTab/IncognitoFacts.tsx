import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Section } from '../../components';

const FACTS = ['history', 'cookie', 'globe'] as const;

/** What incognito does, and what it does not. */
export function IncognitoFacts(): ReactElement {
    const { t } = useTranslation();
    return (
        <Section title={t('tabs.incognito.inThisTab')}>
            <Rows>
                {FACTS.map(fact => (
                    <Row
                        key={fact}
                        icon={fact}
                        lines={4}
                        title={t(`tabs.incognito.facts.${fact}.title`)}
                        detail={t(`tabs.incognito.facts.${fact}.detail`)}
                    />
                ))}
            </Rows>
        </Section>
    );
}
