import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, Row, Rows, TextDialog } from '../../../components';
import { readableHost } from '../../../core/address/display';
import { typedAddress } from '../../../core/address/input';
import { hostOf, siteOf } from '../../../core/address/url';
import { TIME_RANGES, type TimeRange } from '../../../core/library/history';

interface ScopeRowsProps {
    range: TimeRange;
    site: string | undefined;
    onRange(range: TimeRange): void;
    onSite(site: string | undefined): void;
}

/** How far back to clear, and for which site. */
export function ScopeRows({ range, site, onRange, onSite }: ScopeRowsProps): ReactElement {
    const { t } = useTranslation();
    const [editing, setEditing] = useState<'range' | 'site' | null>(null);
    const close = (): void => setEditing(null);

    async function chooseSite(text: string): Promise<string | boolean> {
        const host = hostOf(typedAddress(text) ?? '');
        if (text !== '' && host === '') {
            return t('common.notAnAddress');
        }
        onSite(host === '' ? undefined : siteOf(host));
        return true;
    }

    return (
        <>
            <Rows>
                <Row
                    icon="history"
                    title={t('privacy.clear.range')}
                    detail={t(`history.range.${range}`)}
                    onPress={() => setEditing('range')}
                />
                <Row
                    icon="globe"
                    title={t('privacy.clear.site')}
                    detail={site === undefined ? t('privacy.clear.allSites') : readableHost(site)}
                    onPress={() => setEditing('site')}
                />
            </Rows>
            {editing === 'range' && (
                <ChoiceSheet
                    title={t('privacy.clear.range')}
                    onClose={close}
                    choices={TIME_RANGES.map(each => ({
                        title: t(`history.range.${each}`),
                        checked: each === range,
                        onPress: () => onRange(each),
                    }))}
                />
            )}
            {editing === 'site' && (
                <TextDialog
                    title={t('privacy.clear.site')}
                    label={t('privacy.clear.siteField')}
                    content="address"
                    initial={site}
                    confirmLabel={t('common.done')}
                    onSubmit={chooseSite}
                    onClose={close}
                />
            )}
        </>
    );
}
