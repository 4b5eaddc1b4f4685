import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';
import { Icon, Input, Text } from '../../components';
import { displayOrigin, displayUrl } from '../../core/address/display';
import { useAttempt } from '../../hooks/useStore';
import { submitAddress } from '../../store/pages/thunks';
import { SPACE } from '../../theme/tokens';

interface AddressFieldProps {
    /** Empty on the new tab page. */
    url: string;
    /** These two give way to the text while it is being edited. */
    leading?: ReactNode;
    trailing?: ReactNode;
}

/** Shows whose page this is, and takes an address or search terms. */
export function AddressField({ url, leading, trailing }: AddressFieldProps): ReactElement {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const input = useRef<TextInput>(null);
    const [draft, setDraft] = useState<string | null>(null);
    const showsOrigin = draft === null && url !== '';

    function submit(): void {
        void attempt(submitAddress(draft ?? ''));
        input.current?.blur();
    }

    return (
        <View style={styles.field}>
            {(draft === null && leading) || <Icon name="search" size={18} tone="muted" />}
            <View style={styles.text}>
                <Input
                    ref={input}
                    label={t('browser.address')}
                    placeholder={t('browser.address')}
                    content="address"
                    keyboardType={Platform.select({ ios: 'web-search', default: 'url' })}
                    enterKeyHint="go"
                    autoComplete="off"
                    selectTextOnFocus
                    value={draft ?? displayOrigin(url)}
                    onFocus={() => setDraft(displayUrl(url))}
                    onBlur={() => setDraft(null)}
                    onChangeText={setDraft}
                    onSubmitEditing={submit}
                    style={showsOrigin && styles.unseen}
                />
                {showsOrigin && (
                    <View aria-hidden style={[StyleSheet.absoluteFill, styles.origin]}>
                        {/* A long host loses its start, since it is the end that says who owns it. */}
                        <Text numberOfLines={1} ellipsizeMode="head">
                            {displayOrigin(url)}
                        </Text>
                    </View>
                )}
            </View>
            {draft === null && trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flexDirection: 'row', alignItems: 'center', paddingStart: 12 },
    text: { flex: 1, marginHorizontal: SPACE.small },
    // Android takes a wholly transparent text colour for none at all.
    unseen: { color: '#00000001' },
    origin: { justifyContent: 'center', pointerEvents: 'none' },
});
