import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote, Row, Rows, Screen, Section, SwitchRow } from '../../components';
import { SWITCHED_PROTECTIONS, WEBRTC_POLICIES } from '../../core/privacy/protections';
import type { Settings } from '../../core/settings';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { SETTING_ICONS } from './wording';

/** The protections that hold on every site without an exception. */
export function ProtectionsScreen(): ReactElement {
    const { t } = useTranslation();
    const { runtime } = useEnvironment();
    const attempt = useAttempt();
    const settings = useAppSelector(state => state.settings);
    const change = (changes: Partial<Settings>): unknown => attempt(() => runtime.settings.change(changes));
    return (
        <Screen title={t('privacy.protections.title')} subtitle={t('privacy.protections.subtitle')}>
            <Rows>
                {SWITCHED_PROTECTIONS.map(protection => {
                    const isFixed = runtime.privacy.protections.isFixed(protection);
                    return (
                        <SwitchRow
                            key={protection}
                            icon={SETTING_ICONS[protection]}
                            title={t(`privacy.protections.names.${protection}`)}
                            detail={t(
                                isFixed ? 'privacy.protections.fixed' : `privacy.protections.hints.${protection}`,
                            )}
                            value={isFixed || settings[protection]}
                            disabled={isFixed}
                            onChange={value => change({ [protection]: value })}
                        />
                    );
                })}
            </Rows>
            <Footnote>{t('privacy.protections.exceptions')}</Footnote>
            <Section title={t('privacy.webRtc.title')}>
                <Rows>
                    {WEBRTC_POLICIES.map(webrtcPolicy => (
                        <Row
                            key={webrtcPolicy}
                            title={t(`privacy.webRtc.names.${webrtcPolicy}`)}
                            detail={t(`privacy.webRtc.hints.${webrtcPolicy}`)}
                            checked={webrtcPolicy === settings.webrtcPolicy}
                            onPress={() => change({ webrtcPolicy })}
                        />
                    ))}
                </Rows>
                <Footnote>{t('privacy.webRtc.limits')}</Footnote>
            </Section>
        </Screen>
    );
}
