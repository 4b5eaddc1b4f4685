import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, Text, Tile } from '../../components';
import { laidOut } from '../../core/layout';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsIncognito } from '../../store/tabs/selectors';
import { CONTENT_WIDTH, PAGE_MARGIN, SPACE } from '../../theme/tokens';
import { AddressField } from '../browser/AddressField';
import { ScanButton } from '../scanner/ScanButton';
import { IncognitoFacts } from './IncognitoFacts';
import { SECTION_RULES, SECTIONS } from './sections';

interface NewTabPageProps {
    /** In split view the address bar takes the place of the search box. */
    isInPane: boolean;
}

function ChosenSections(): ReactElement[] {
    const ids = useAppSelector(state => state.settings.newTabSections);
    return laidOut(ids, SECTION_RULES).map(id => {
        const { Content } = SECTIONS[id];
        return <Content key={id} />;
    });
}

/** What a tab shows before it has a page. */
export function NewTabPage({ isInPane }: NewTabPageProps): ReactElement {
    const { t } = useTranslation();
    const isIncognito = useAppSelector(selectIsIncognito);
    const [isWide, setWide] = useState(false);
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent: { layout } }) => setWide(layout.width > layout.height)}
            style={StyleSheet.absoluteFill}
            contentContainerStyle={styles.content}>
            {!isInPane && (
                <>
                    <View style={[styles.brand, !isWide && styles.lowered]}>
                        <Tile icon={isIncognito ? 'incognito' : 'logo'} tone="accent" size={44} />
                        <Text role="heading" size="display" weight="bold">
                            {t(isIncognito ? 'tabs.incognito.title' : 'common.appName')}
                        </Text>
                    </View>
                    <Card style={styles.search}>
                        <AddressField url="" trailing={<ScanButton />} />
                    </Card>
                </>
            )}
            {isIncognito ? <IncognitoFacts /> : <ChosenSections />}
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
        marginBottom: 8,
    },
    lowered: { marginTop: 64 },
    search: { paddingVertical: 2 },
});
