import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';
import type { IconName } from '../../constants/icons';
import { sitesOf } from '../../core/userscripts/hosts';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import type { Tone } from '../../theme/palette';
import { type ScriptProps, ScriptSwitch } from './ScriptSwitch';
import { checkInWords, sitesInWords } from './wording';

/** A script with its sites, how it stands, and its switch. */
export function ScriptRow({ script }: ScriptProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { clock } = useEnvironment().services;
    const hasError = useAppSelector(state => state.userscripts.errors[script.id] !== undefined);

    function standing(): [IconName, Tone, string] {
        if (!script.confirmed) {
            return ['alert', 'warning', t('userscripts.state.unconfirmed')];
        }
        if (script.offeredVersion !== null) {
            return ['download', 'accent', t('userscripts.state.offered', { version: script.offeredVersion })];
        }
        return hasError
            ? ['alert', 'danger', t('userscripts.state.error')]
            : ['code', script.checkFailed ? 'warning' : 'text', checkInWords(script, clock.now(), t)];
    }

    const [icon, tone, state] = standing();
    return (
        <Row
            icon={icon}
            iconTone={tone}
            title={script.header.name}
            detail={`${sitesInWords(sitesOf(script.header), t, 1)}\n${state}`}
            lines={3}
            onPress={() => navigation.navigate('Script', { scriptId: script.id })}
            trailing={<ScriptSwitch script={script} />}
        />
    );
}
