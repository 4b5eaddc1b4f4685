import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Row, RowButton, Text } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../../hooks/useStore';
import type { Diagnosis } from '../../../runtime/blocker/troubleshooter';
import { setSiteBlocking } from '../../../store/blocker/thunks';
import { notice } from '../../../store/notice/slice';
import { selectActiveSite } from '../../../store/settings/selectors';
import type { Dispatch } from '../../../store/types';
import { PAGE_MARGIN, SPACE } from '../../../theme/tokens';
import { remedyInWords } from '../../privacy/wording';
import { useRuleConsent } from './useRuleConsent';

interface PanelProps {
    title: string;
    detail: string;
    children: ReactNode;
}

function Panel({ children, ...texts }: PanelProps): ReactElement {
    const { t } = useTranslation();
    const { card, border } = useTheme();
    const { troubleshooter } = useEnvironment().runtime;
    const attempt = useAttempt();
    const stop = (): unknown => attempt(() => troubleshooter.stop());
    return (
        <ScrollView aria-live="polite" style={[styles.panel, { backgroundColor: card, borderColor: border }]}>
            <Row
                {...texts}
                icon="repair"
                iconTone="accent"
                lines={3}
                trailing={<RowButton icon="close" label={t('blocker.repair.stop')} onPress={stop} />}
            />
            <View style={styles.content}>{children}</View>
        </ScrollView>
    );
}

/** The question after each reload, and in the end what was found. */
export function DiagnosisStep({ stage, trial, remedies }: Diagnosis): ReactElement {
    const { t } = useTranslation();
    const { troubleshooter } = useEnvironment().runtime;
    const attempt = useAttempt();
    const [save, question] = useRuleConsent();
    const isBlocking = useAppSelector(
        state => state.settings.blockingEnabled && selectActiveSite(state).settings.adblock,
    );

    async function saveRemedies(dispatch: Dispatch): Promise<void> {
        await troubleshooter.saveRemedies();
        dispatch(notice.actions.shown({ text: t('blocker.repair.saved') }));
    }

    async function switchOff(dispatch: Dispatch): Promise<void> {
        await troubleshooter.stop();
        await dispatch(setSiteBlocking(false));
    }

    if (stage !== 'concluded') {
        return (
            <Panel title={t('blocker.repair.question')} detail={t('blocker.repair.trial', { trial })}>
                {[false, true].map(works => (
                    <Button
                        key={String(works)}
                        kind={works ? 'filled' : 'outlined'}
                        label={t(works ? 'blocker.repair.works' : 'blocker.repair.broken')}
                        disabled={stage === 'preparing'}
                        onPress={() => attempt(() => troubleshooter.answer(works))}
                        style={styles.button}
                    />
                ))}
            </Panel>
        );
    }
    if (remedies.length === 0) {
        return (
            <Panel title={t('blocker.repair.notFound')} detail={t('blocker.repair.notFoundHint')}>
                {isBlocking && (
                    <Button
                        kind="outlined"
                        label={t('blocker.repair.switchOff')}
                        onPress={() => attempt(switchOff)}
                        style={styles.button}
                    />
                )}
            </Panel>
        );
    }
    return (
        <Panel title={t('blocker.repair.found')} detail={t('blocker.repair.foundHint', { count: remedies.length })}>
            <Text size="small" face="code" numberOfLines={6} style={styles.remedies}>
                {remedies.map(remedy => remedyInWords(remedy, t)).join('\n')}
            </Text>
            <Button label={t('blocker.repair.save')} onPress={() => save(saveRemedies)} style={styles.button} />
            {question}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { flexGrow: 0, maxHeight: '45%', borderTopWidth: 1 },
    content: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: SPACE.small,
        paddingHorizontal: PAGE_MARGIN,
        paddingBottom: SPACE.small,
    },
    remedies: { width: '100%' },
    button: { flex: 1 },
});
