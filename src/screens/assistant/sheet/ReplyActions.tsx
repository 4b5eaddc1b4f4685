import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components';
import type { Message } from '../../../core/assistant/chat';
import { parseReply, spokenParagraphs, withoutCitations } from '../../../core/assistant/markdown';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../../hooks/useStore';
import { copyText } from '../../../store/notice/thunks';
import { selectIsIncognito } from '../../../store/tabs/selectors';
import { useErrand } from './useErrand';

interface ReplyActionsProps {
    message: Message;
    isLast: boolean;
}

const QUIET = { kind: 'plain', tone: 'muted', size: 17 } as const;

/** What can be done with a finished reply. */
export function ReplyActions({ message: { id, text }, isLast }: ReplyActionsProps): ReactElement {
    const { t } = useTranslation();
    const { narrator } = useEnvironment().runtime;
    const attempt = useAttempt();
    const run = useErrand();
    const incognito = useAppSelector(selectIsIncognito);
    const isSpoken = useAppSelector(state => state.narration?.id === id && state.narration.isPlaying);
    useEffect(() => () => narrator.stop(id), [narrator, id]);

    function toggleSpeech(): void {
        if (isSpoken) {
            narrator.stop(id);
        } else {
            narrator.start({ id, paragraphs: spokenParagraphs(parseReply(text)), incognito });
        }
    }

    return (
        <View style={styles.actions}>
            <IconButton
                {...QUIET}
                icon="copy"
                label={t('assistant.copyReply')}
                onPress={() => attempt(copyText(withoutCitations(text)))}
            />
            <IconButton
                {...QUIET}
                icon={isSpoken ? 'stop' : 'speak'}
                label={t(isSpoken ? 'assistant.stopSpeaking' : 'assistant.speak')}
                onPress={toggleSpeech}
            />
            {isLast && (
                <IconButton {...QUIET} icon="reload" label={t('assistant.again')} onPress={() => run('retry')} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', marginStart: -12, marginTop: -4 },
});
