import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon, IconButton, Input, Text } from '../../components';
import { useSystemBack } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import { QUERY_LIMIT } from '../../core/find';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import { RADIUS, SPACE } from '../../theme/tokens';

/** Find in page. It takes the toolbar's place, just above the keyboard. */
export function FindBar(): ReactElement {
    const { t } = useTranslation();
    const theme = useTheme();
    const { finder } = useEnvironment().runtime.pageTools;
    const [query, setQuery] = useState('');
    const result = useAppSelector(state => state.pageSearch?.result);
    const hasMatches = Boolean(result?.count);

    useSystemBack(() => {
        finder.close();
        return true;
    });

    function search(text: string): void {
        setQuery(text);
        finder.search(text);
    }

    return (
        <SafeAreaView
            edges={['bottom']}
            style={[styles.bar, { backgroundColor: theme.card, borderColor: theme.border }]}>
            <View style={[styles.field, { backgroundColor: theme.raised }]}>
                <Icon name="find" size={18} tone="muted" />
                <Input
                    autoFocus
                    label={t('pageTools.find.label')}
                    placeholder={t('pageTools.find.label')}
                    autoCapitalize="none"
                    autoCorrect={false}
                    enterKeyHint="search"
                    submitBehavior="submit"
                    maxLength={QUERY_LIMIT}
                    value={query}
                    onChangeText={search}
                    onSubmitEditing={() => finder.step(1)}
                    style={styles.input}
                />
                {result && query !== '' && (
                    <Text aria-live="polite" size="small" face="digits" tone={hasMatches ? 'muted' : 'danger'}>
                        {hasMatches ? t('pageTools.find.count', { ...result }) : t('pageTools.find.none')}
                    </Text>
                )}
            </View>
            <IconButton
                kind="plain"
                icon="up"
                label={t('pageTools.find.previous')}
                disabled={!hasMatches}
                onPress={() => finder.step(-1)}
            />
            <IconButton
                kind="plain"
                icon="down"
                label={t('pageTools.find.next')}
                disabled={!hasMatches}
                onPress={() => finder.step(1)}
            />
            <IconButton kind="plain" icon="close" label={t('pageTools.find.close')} onPress={() => finder.close()} />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: 5,
        paddingLeft: SPACE.small,
        paddingRight: SPACE.tight,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    field: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        marginEnd: SPACE.tight,
        paddingHorizontal: 12,
        borderRadius: RADIUS.control,
    },
    input: { flex: 1 },
});
