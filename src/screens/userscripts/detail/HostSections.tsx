import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, RowButton, Rows, Section, Text } from '../../../components';
import { ANY_HOST, type ScriptHost } from '../../../core/userscripts/hosts';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../../hooks/useStore';
import type { ScriptProps } from '../ScriptSwitch';

function RulingRow({ scriptId, host, ruling }: ScriptHost): ReactElement {
    const { t } = useTranslation();
    const { hosts } = useEnvironment().runtime.userscripts;
    const attempt = useAttempt();
    const isAllowed = ruling === 'allowed';
    const title = host === ANY_HOST ? t('userscripts.detail.anyHost') : host;
    return (
        <Row
            icon={isAllowed ? 'check' : 'block'}
            iconTone={isAllowed ? 'success' : 'danger'}
            title={title}
            detail={t(isAllowed ? 'userscripts.detail.allowed' : 'userscripts.detail.blocked')}
            trailing={
                <RowButton
                    icon="close"
                    label={t(isAllowed ? 'userscripts.detail.revoke' : 'userscripts.detail.unblock', { host: title })}
                    onPress={() => attempt(() => hosts.rule(scriptId, host, false, null))}
                />
            }
        />
    );
}

/** The hosts that the user has allowed or blocked for a script, and those that it has contacted. */
export function HostSections({ script }: ScriptProps): ReactElement {
    const { t } = useTranslation();
    const hosts = useAppSelector(state => state.userscripts.hosts).filter(each => each.scriptId === script.id);
    const ruled = hosts.filter(each => each.ruling !== null);
    const contacted = hosts.filter(each => each.contacted).map(each => each.host);
    return (
        <>
            {ruled.length > 0 && (
                <Section title={t('userscripts.detail.rulings')}>
                    <Rows>
                        {ruled.map(each => (
                            <RulingRow key={each.host} {...each} />
                        ))}
                    </Rows>
                </Section>
            )}
            {contacted.length > 0 && (
                <Section title={t('userscripts.detail.contacted')}>
                    <Card padded>
                        <Text selectable>{contacted.sort().join(', ')}</Text>
                    </Card>
                </Section>
            )}
        </>
    );
}
