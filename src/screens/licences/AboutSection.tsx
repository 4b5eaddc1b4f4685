import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Section } from '../../components';

/** The foot of Settings. */
export function AboutSection(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Section title={t('licences.about')}>
            <Rows>
                <Row
                    icon="file"
                    title={t('licences.title')}
                    detail={t('licences.hint')}
                    onPress={() => navigation.navigate('Licences')}
                />
            </Rows>
        </Section>
    );
}
