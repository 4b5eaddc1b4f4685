import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Rows, SwitchRow } from '../../../components';
import { isSwitchedOn, PROTECTIONS } from '../../../core/privacy/protections';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector } from '../../../hooks/useStore';
import { nameOfSetting, SETTING_ICONS } from '../wording';
import type { EditedSite } from './useSite';

/** The protections that can be lifted for one site. */
export function ProtectionRows({ settings, change }: EditedSite): ReactElement {
    const { t } = useTranslation();
    const { protections } = useEnvironment().runtime.privacy;
    const everywhere = useAppSelector(state => state.settings);
    return (
        <Rows>
            {(['adblock', ...PROTECTIONS.filter(each => !protections.isFixed(each))] as const).map(name => {
                const isOnElsewhere = name === 'adblock' ? everywhere.blockingEnabled : isSwitchedOn(everywhere, name);
                return (
                    <SwitchRow
                        key={name}
                        icon={SETTING_ICONS[name]}
                        title={nameOfSetting(name, t)}
                        detail={isOnElsewhere ? undefined : t('privacy.protections.offEverywhere')}
                        value={isOnElsewhere && settings[name]}
                        disabled={!isOnElsewhere}
                        onChange={value => change({ [name]: value })}
                    />
                );
            })}
        </Rows>
    );
}
