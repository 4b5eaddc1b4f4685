import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Tile } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { displayOrigin } from '../../../core/address/display';
import type { Message } from '../../../core/assistant/chat';
import { PAGE_LIMIT } from '../../../core/assistant/pageCopy';
import { tint } from '../../../theme/palette';
import { RADIUS } from '../../../theme/tokens';

interface QuestionProps {
    message: Message;
}

/** What the user asked, and how much of a page went with it. */
export function Question({ message: { text, page } }: QuestionProps): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={[styles.bubble, { backgroundColor: tint(useTheme().accent) }]}>
            {page && <Tile icon="file" tone="accent" />}
            <View style={styles.texts}>
                <Text weight="medium" selectable>
                    {text}
                </Text>
                {page && (
                    <Text size="small" tone="muted">
                        {t('assistant.words', { host: displayOrigin(page.url), count: page.words })}
                    </Text>
                )}
                {page?.isCut && (
                    <Text size="small" tone="warning">
                        {t('assistant.cut', { limit: PAGE_LIMIT })}
                    </Text>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bubble: {
        alignSelf: 'flex-end',
        maxWidth: '88%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 14,
        paddingVertical: 12,
        borderRadius: RADIUS.card,
    },
    texts: { flexShrink: 1, gap: 2 },
});
