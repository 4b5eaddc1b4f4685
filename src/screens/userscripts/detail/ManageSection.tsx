import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Row, Rows, Section } from '../../../components';
import { updateUrlsOf } from '../../../core/userscripts/script';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAttempt } from '../../../hooks/useStore';
import { checkForUpdates, reviewKept } from '../../../store/userscripts/thunks';
import type { ScriptProps } from '../ScriptSwitch';
import { checkInWords, versionInWords } from '../wording';

/** Updating, going back a version, and deleting. */
export function ManageSection({ script }: ScriptProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { runtime, services } = useEnvironment();
    const attempt = useAttempt();
    const [isRemoving, setRemoving] = useState(false);

    async function remove(): Promise<void> {
        await runtime.userscripts.installed.remove(script.id);
        navigation.goBack();
    }

    return (
        <Section title={t('userscripts.detail.manage')}>
            <Rows>
                {script.confirmed && updateUrlsOf(script) && (
                    <Row
                        icon="update"
                        title={t('userscripts.check.action')}
                        detail={checkInWords(script, services.clock.now(), t)}
                        detailTone={script.checkFailed ? 'danger' : 'muted'}
                        trailing={null}
                        onPress={() => attempt(checkForUpdates(script.id))}
                    />
                )}
                {script.previousVersion !== null && (
                    <Row
                        icon="history"
                        title={t('userscripts.detail.restore')}
                        detail={versionInWords(script.previousVersion, t)}
                        onPress={() => attempt(reviewKept(script, 'previous'))}
                    />
                )}
                <Row
                    icon="delete"
                    iconTone="danger"
                    title={t('userscripts.detail.remove')}
                    trailing={null}
                    onPress={() => setRemoving(true)}
                />
            </Rows>
            {isRemoving && (
                <ConfirmDialog
                    title={t('userscripts.detail.removeQuestion', { name: script.header.name })}
                    message={t('userscripts.detail.removeHint')}
                    confirmLabel={t('common.delete')}
                    onConfirm={() => attempt(remove)}
                    onClose={() => setRemoving(false)}
                />
            )}
        </Section>
    );
}
