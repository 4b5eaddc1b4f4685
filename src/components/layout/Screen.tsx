import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, PAGE_MARGIN, SPACE } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';

interface ScreenProps {
    title: string;
    subtitle?: string;
    /** Icon buttons for the header, the main one last and filled. */
    actions?: ReactNode;
    /** Off for content that scrolls by itself, such as a long list. */
    scrolls?: boolean;
    children: ReactNode;
}

/** A screen with its header, clear of the system's bars. */
export function Screen({ title, subtitle, actions, scrolls = true, children }: ScreenProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <SafeAreaView style={styles.fill}>
            <View style={[styles.column, styles.header]}>
                <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
                <View style={styles.titles}>
                    <Text role="heading" size="title" weight="bold" numberOfLines={1}>
                        {title}
                    </Text>
                    {subtitle ? (
                        <Text size="small" tone="muted" numberOfLines={1}>
                            {subtitle}
                        </Text>
                    ) : null}
                </View>
                {actions}
            </View>
            {scrolls ? (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.column, styles.scrolled]}>
                    {children}
                </ScrollView>
            ) : (
                <View style={[styles.column, styles.fill]}>{children}</View>
            )}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: CONTENT_WIDTH,
        gap: SPACE.small,
        paddingHorizontal: PAGE_MARGIN,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 12, paddingBottom: SPACE.medium },
    titles: { flex: 1, paddingStart: SPACE.tight },
    scrolled: { paddingBottom: SPACE.section },
});
