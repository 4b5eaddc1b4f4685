import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, IconButton, Row, RowButton, Text } from '../../../components';
import { useSystemBack } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector } from '../../../hooks/useStore';
import { savePicked } from '../../../store/picker/thunks';
import { PAGE_MARGIN, RADIUS, SPACE } from '../../../theme/tokens';
import { useRuleConsent } from '../report/useRuleConsent';

/** Takes the toolbar's place while an element is picked. Its height is fixed, so that the page never jumps. */
export function PickerBar(): ReactElement {
    const { t } = useTranslation();
    const { card, border, raised } = useTheme();
    const { picker } = useEnvironment().runtime;
    const picked = useAppSelector(state => state.picking?.picked);
    const [save, question] = useRuleConsent();

    function cancel(): boolean {
        picker.stop();
        return true;
    }
    useSystemBack(cancel);

    return (
        <SafeAreaView edges={['bottom']} style={[styles.bar, { backgroundColor: card, borderColor: border }]}>
            <ScrollView>
                <Row
                    icon="pick"
                    iconTone="accent"
                    title={t('picker.title')}
                    detail={t(picked ? 'picker.pickedHint' : 'picker.hint')}
                    trailing={<RowButton icon="close" label={t('common.cancel')} onPress={cancel} />}
                />
                <ScrollView horizontal tabIndex={0} style={[styles.rule, { backgroundColor: raised }]}>
                    <Text
                        size="small"
                        face="code"
                        tone={picked ? 'text' : 'muted'}
                        aria-live="polite"
                        style={styles.ruleText}>
                        {picked?.rule ?? t('picker.nothing')}
                    </Text>
                </ScrollView>
                <View style={styles.controls}>
                    <IconButton
                        icon="narrow"
                        label={t('picker.narrow')}
                        disabled={!picked?.canNarrow}
                        onPress={() => picker.send('narrow')}
                        style={styles.square}
                    />
                    <IconButton
                        icon="widen"
                        label={t('picker.widen')}
                        disabled={!picked?.canWiden}
                        onPress={() => picker.send('widen')}
                        style={styles.square}
                    />
                    <Button
                        kind="outlined"
                        label={t(picked?.isPreviewing ? 'picker.endPreview' : 'picker.preview')}
                        disabled={!picked}
                        onPress={() => picker.send('togglePreview')}
                        style={styles.button}
                    />
                    <Button
                        label={t('picker.save')}
                        disabled={!picked}
                        onPress={() => picked && save(savePicked(picked.rule))}
                        style={styles.button}
                    />
                </View>
            </ScrollView>
            {question}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    bar: { maxHeight: '50%', borderTopWidth: 1 },
    rule: { marginHorizontal: PAGE_MARGIN, borderRadius: RADIUS.control },
    ruleText: { padding: SPACE.small },
    controls: { flexDirection: 'row', gap: SPACE.small, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACE.small },
    square: { width: 48 },
    button: { flex: 1, paddingHorizontal: SPACE.tight },
});
