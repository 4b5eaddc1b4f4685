import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconButton, Row, Rows, Screen, Section } from '../../../components';
import { type CatalogueKey, LIST_CATALOGUE, LIST_GROUPS } from '../../../constants/listCatalogue';
import { useAppSelector } from '../../../hooks/useStore';
import { useSubscribe } from './useSubscribe';

const KEYS = Object.keys(LIST_CATALOGUE) as CatalogueKey[];

function Offer({ entry }: { entry: CatalogueKey }): ReactElement {
    const { t } = useTranslation();
    const subscribe = useSubscribe();
    const { name, sourceUrl } = LIST_CATALOGUE[entry];
    const isInUse = useAppSelector(state =>
        state.blocker.lists.some(list => list.enabled && list.sourceUrl === sourceUrl),
    );
    const [error, setError] = useState<string | null>(null);
    return (
        <Row
            title={name}
            detail={error ?? t(`blocker.catalogue.about.${entry}`)}
            detailTone={error ? 'danger' : 'muted'}
            lines={3}
            trailing={
                isInUse ? (
                    <Badge text={t('common.on')} />
                ) : (
                    <IconButton
                        icon="add"
                        label={t('blocker.catalogue.add', { name })}
                        onPress={() => subscribe(sourceUrl).then(setError)}
                    />
                )
            }
        />
    );
}

/** Well-kept public lists, each one tap away. */
export function ListCatalogueScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen title={t('blocker.catalogue.title')} subtitle={t('blocker.catalogue.subtitle')}>
            {LIST_GROUPS.map(group => (
                <Section key={group} title={t(`blocker.catalogue.groups.${group}`)}>
                    <Rows>
                        {KEYS.filter(key => LIST_CATALOGUE[key].group === group).map(key => (
                            <Offer key={key} entry={key} />
                        ))}
                    </Rows>
                </Section>
            ))}
        </Screen>
    );
}
