import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Rows, SwitchRow } from '../../../components';
import type { IconName } from '../../../constants/icons';
import type { DataKind } from '../../../core/privacy/dataKinds';

interface KindRowsProps {
    offered: readonly DataKind[];
    chosen: DataKind[];
    onChange(chosen: DataKind[]): unknown;
}

const ICONS: Record<DataKind, IconName> = {
    history: 'history',
    tabs: 'tabs',
    downloads: 'download',
    chats: 'chats',
    siteSettings: 'sliders',
    counts: 'shield',
    storage: 'archive',
    cookies: 'cookie',
    cache: 'image',
};

/** A switch for each kind of data. */
export function KindRows({ offered, chosen, onChange }: KindRowsProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Rows>
            {offered.map(kind => {
                const isImplied = (kind === 'cookies' || kind === 'cache') && chosen.includes('storage');
                return (
                    <SwitchRow
                        key={kind}
                        icon={ICONS[kind]}
                        title={t(`privacy.clear.names.${kind}`)}
                        detail={t(`privacy.clear.hints.${kind}`)}
                        value={isImplied || chosen.includes(kind)}
                        disabled={isImplied}
                        onChange={isOn => onChange(isOn ? [...chosen, kind] : chosen.filter(other => other !== kind))}
                    />
                );
            })}
        </Rows>
    );
}
