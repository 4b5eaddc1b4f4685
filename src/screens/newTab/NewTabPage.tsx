import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, Text, Tile } from '../../components';
import { CONTENT_WIDTH, PAGE_MARGIN, SPACE } from '../../theme/tokens';
import { BlockingStatus } from '../blocker/BlockingStatus';
import { AddressField } from '../browser/AddressField';

/** What a tab shows before it has a page. */
export function NewTabPage(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            style={StyleSheet.absoluteFill}
            contentContainerStyle={styles.content}>
            <View style={styles.brand}>
                <Tile icon="logo" tone="accent" size={44} />
                <Text role="heading" size="display" weight="bold">
                    {t('common.appName')}
                </Text>
            </View>
            <Card style={styles.search}>
                <AddressField url="" />
            </Card>
            <BlockingStatus onPress={() => navigation.navigate('Blocker')} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { alignSelf: 'center', width: '100%', maxWidth: CONTENT_WIDTH, gap: SPACE.medium, padding: PAGE_MARGIN },
    brand: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.small,
        marginTop: 64,
        marginBottom: 8,
    },
    search: { paddingVertical: 2 },
});
