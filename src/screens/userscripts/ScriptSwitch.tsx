import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from '../../components';
import type { Userscript } from '../../core/userscripts/script';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAttempt } from '../../hooks/useStore';

export interface ScriptProps {
    script: Userscript;
}

/** Switches a script on and off. One that waits for review shows as off. */
export function ScriptSwitch({ script }: ScriptProps): ReactElement {
    const { t } = useTranslation();
    const { installed } = useEnvironment().runtime.userscripts;
    const attempt = useAttempt();
    return (
        <Switch
            label={t('userscripts.use', { name: script.header.name })}
            value={script.enabled && script.confirmed}
            disabled={!script.confirmed}
            onChange={enabled => attempt(() => installed.setEnabled(script.id, enabled))}
        />
    );
}
