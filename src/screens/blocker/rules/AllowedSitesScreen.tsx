import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCard, IconButton, LongList, Row, RowButton, Screen } from '../../../components';
import { displayOrigin } from '../../../core/address/display';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../../hooks/useStore';
import { selectAllowedSites } from '../../../store/blocker/selectors';
import { allowSite } from '../../../store/blocker/thunks';
import { AddressDialog } from '../../address/AddressDialog';

/** The sites on which nothing is blocked. */
export function AllowedSitesScreen(): ReactElement {
    const { t } = useTranslation();
    const { sites } = useEnvironment().runtime;
    const attempt = useAttempt();
    const origins = useAppSelector(selectAllowedSites);
    const [isAdding, setAdding] = useState(false);

    function renderRow(origin: string): ReactElement {
        const site = displayOrigin(origin);
        const remove = (): unknown => attempt(() => sites.change(origin, false, { adblock: true }));
        return (
            <Row
                icon="shieldOff"
                title={site}
                detail={origin}
                trailing={<RowButton icon="delete" label={t('blocker.allowed.remove', { site })} onPress={remove} />}
            />
        );
    }

    return (
        <Screen
            scrolls={false}
            title={t('blocker.allowed.title')}
            subtitle={t('blocker.allowed.subtitle')}
            actions={
                <IconButton icon="add" kind="filled" label={t('blocker.allowed.add')} onPress={() => setAdding(true)} />
            }>
            {origins.length === 0 ? (
                <EmptyCard icon="shieldOff" title={t('blocker.allowed.empty')} hint={t('blocker.allowed.emptyHint')} />
            ) : (
                <LongList items={origins} keyExtractor={origin => origin} renderRow={renderRow} />
            )}
            {isAdding && (
                <AddressDialog
                    title={t('blocker.allowed.add')}
                    label={t('blocker.allowed.address')}
                    confirmLabel={t('common.add')}
                    onSubmit={url => attempt(allowSite(url))}
                    onClose={() => setAdding(false)}
                />
            )}
        </Screen>
    );
}
