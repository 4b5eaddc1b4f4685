import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import type { Message } from '../../../core/assistant/chat';
import type { PageCopy } from '../../../core/assistant/pageCopy';
import type { ProblemReason } from '../../../core/assistant/problem';
import { useAppSelector } from '../../../hooks/useStore';
import { selectModel } from '../../../store/assistant/selectors';
import { SPACE } from '../../../theme/tokens';
import { Markdown } from '../markdown/Markdown';
import { ProblemCard } from '../ProblemCard';
import { ReplyActions } from './ReplyActions';
import { useErrand } from './useErrand';

interface ReplyProps {
    message: Message;
    /** The page that went with its question. */
    page: PageCopy | null;
    isLast: boolean;
}

const MENDED_IN_FORM: ProblemReason[] = ['noKey', 'keyRejected', 'unknownModel', 'redirected', 'notAnApi'];

/** What the model has said so far, or why it failed. */
export function Reply({ message, page, isLast }: ReplyProps): ReactElement {
    const { text, status, problem } = message;
    const { t } = useTranslation();
    const { muted } = useTheme();
    const navigation = useNavigation();
    const run = useErrand();
    const model = useAppSelector(selectModel);
    return (
        <View style={styles.reply}>
            {text !== '' && <Markdown text={text} page={page} />}
            {status === 'sending' && (
                <ActivityIndicator color={muted} aria-label={t('assistant.waiting')} style={styles.waiting} />
            )}
            {status === 'done' && problem && (
                <Text size="small" tone="muted">
                    {t(`assistant.problems.${problem.reason}.hint`)}
                </Text>
            )}
            {status === 'done' && <ReplyActions message={message} isLast={isLast} />}
            {status === 'failed' && problem && (
                <ProblemCard problem={problem}>
                    {isLast && (
                        <View style={styles.remedies}>
                            {model && MENDED_IN_FORM.includes(problem.reason) && (
                                <Button
                                    kind="outlined"
                                    label={t('assistant.models.edit')}
                                    onPress={() => navigation.navigate('Model', { id: model.id })}
                                    style={styles.remedy}
                                />
                            )}
                            <Button label={t('common.retry')} onPress={() => run('retry')} style={styles.remedy} />
                        </View>
                    )}
                </ProblemCard>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    reply: { gap: SPACE.tight, paddingTop: SPACE.tight },
    waiting: { alignSelf: 'flex-start', paddingVertical: SPACE.small },
    remedies: { flexDirection: 'row', gap: SPACE.small, padding: SPACE.medium, paddingTop: SPACE.tight },
    remedy: { flex: 1 },
});
