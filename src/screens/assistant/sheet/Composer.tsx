import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { IconButton, Input } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { isReplying, QUESTION_LIMIT } from '../../../core/assistant/chat';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectOfferedPage, selectPageUrl, selectSheet, selectThread } from '../../../store/assistant/selectors';
import { changeSheet } from '../../../store/assistant/sheet';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { Chip } from '../Chip';
import { useErrand } from './useErrand';

/** The next question, under a chip that shows whether the page goes with it. */
export function Composer(): ReactElement {
    const { t } = useTranslation();
    const { raised } = useTheme();
    const { chats } = useEnvironment().runtime.assistant;
    const dispatch = useAppDispatch();
    const run = useErrand();
    const { chatId, draft, sendsPage } = useAppSelector(selectSheet);
    const title = useAppSelector(selectOfferedPage);
    const isBusy = useAppSelector(state => isReplying(selectThread(state)));
    const offersSummary = useAppSelector(state => selectThread(state) !== undefined && selectPageUrl(state) !== null);
    return (
        <View style={styles.composer}>
            <View style={styles.row}>
                {title !== null && (
                    <Chip
                        icon={sendsPage ? 'file' : 'add'}
                        text={sendsPage ? title : t('assistant.attach')}
                        label={sendsPage ? t('assistant.detach', { title }) : undefined}
                        endIcon={sendsPage ? 'close' : undefined}
                        isOn={sendsPage}
                        onPress={() => dispatch(changeSheet({ sendsPage: !sendsPage }))}
                    />
                )}
                {offersSummary && !isBusy && (
                    <View>
                        <Chip icon="assistant" text={t('assistant.summarise')} onPress={() => run('summarise')} />
                    </View>
                )}
            </View>
            <View style={styles.row}>
                <Input
                    label={t('assistant.message')}
                    placeholder={t(sendsPage && title !== null ? 'assistant.askAboutPage' : 'assistant.ask')}
                    value={draft}
                    multiline
                    maxLength={QUESTION_LIMIT}
                    onChangeText={text => dispatch(changeSheet({ draft: text }))}
                    style={[styles.input, draft === '' && styles.oneLine, { backgroundColor: raised }]}
                />
                {isBusy && chatId !== null ? (
                    <IconButton key="stop" icon="stop" label={t('assistant.stop')} onPress={() => chats.stop(chatId)} />
                ) : (
                    <IconButton
                        icon="send"
                        kind="filled"
                        label={t('assistant.send')}
                        disabled={draft.trim() === ''}
                        onPress={() => run('send')}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    composer: { gap: SPACE.tight },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    input: { flex: 1, maxHeight: 120, paddingHorizontal: 12, paddingVertical: 12, borderRadius: RADIUS.control },
    oneLine: { height: 24 + 20 * PixelRatio.getFontScale() },
});
