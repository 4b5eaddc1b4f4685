import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows } from '../../components';
import type { IconName } from '../../constants/icons';
import { type Power, powersOf } from '../../core/userscripts/grants';
import { ANY_HOST } from '../../core/userscripts/hosts';
import type { Reach } from '../../core/userscripts/reach';
import type { Tone } from '../../theme/palette';
import { sitesInWords } from './wording';

interface ReachRowsProps {
    reach: Reach;
    tone?: Tone;
}

const POWER_ICONS: Record<Power, IconName> = {
    values: 'folder',
    requests: 'upload',
    cookies: 'cookie',
    downloads: 'download',
    notifications: 'info',
    clipboard: 'copy',
    commands: 'menu',
    openTabs: 'popup',
    closeTab: 'close',
    focusTab: 'external',
    tabNotes: 'list',
};
/** Nothing that the user is to agree to may be cut off. */
const ALL_LINES = 0;

/** A script's sites, grants and hosts in plain words, each grant with the name that it has in code. */
export function ReachRows({ reach: { sites, grants, hosts, suppliers }, tone }: ReachRowsProps): ReactElement {
    const { t } = useTranslation();
    const namesFor = (power?: Power): string =>
        grants
            .filter(grant => powersOf([grant])[0] === power)
            .map(grant => (grant.includes('.') ? grant : `GM_${grant}`))
            .join(', ');
    const namedHosts = [
        ...hosts.filter(host => host !== ANY_HOST).map(host => (host === 'self' ? t('userscripts.reach.self') : host)),
        ...(hosts.includes(ANY_HOST) ? [t('userscripts.reach.anyHost')] : []),
    ];
    const rows: { icon: IconName; title: string; detail: string }[] = [
        { icon: 'globe', title: t('userscripts.reach.sites'), detail: sitesInWords(sites, t) },
        ...powersOf(grants).map(power => ({
            icon: POWER_ICONS[power],
            title: t(`userscripts.powers.${power}`),
            detail: namesFor(power),
        })),
        { icon: 'link', title: t('userscripts.reach.hosts'), detail: namedHosts.join(', ') },
        { icon: 'file', title: t('userscripts.reach.suppliers'), detail: suppliers.join(', ') },
        { icon: 'code', title: t('userscripts.reach.helpers'), detail: namesFor() },
    ];
    return (
        <Rows>
            {rows.map(row => row.detail !== '' && <Row key={row.title} {...row} iconTone={tone} lines={ALL_LINES} />)}
        </Rows>
    );
}
