import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, Overlay, SearchField } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { keptUrl } from '../../core/library/page';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { selectShownUrl } from '../../store/pages/selectors';
import { submitAddress } from '../../store/pages/thunks';
import { selectActiveTab } from '../../store/tabs/selectors';
import type { Thunk } from '../../store/types';
import { CONTENT_WIDTH, SPACE } from '../../theme/tokens';
import { Suggestions } from './Suggestions';

interface AddressEditorProps {
    onClose(): void;
}

/** It holds the text inside the overlay, where a keystroke reaches the input without a render's delay. */
function Editor({ onClose }: AddressEditorProps): ReactElement {
    const { t } = useTranslation();
    const theme = useTheme();
    const attempt = useAttempt();
    const input = useRef<TextInput>(null);
    const isIncognito = useAppSelector(state => selectActiveTab(state)?.incognito);
    const shownUrl = useAppSelector(selectShownUrl);
    const [initial] = useState(keptUrl(shownUrl) ?? '');
    const [text, setText] = useState(initial);

    function leave(): void {
        input.current?.blur();
        onClose();
    }

    function go(action: Thunk<unknown>): void {
        leave();
        void attempt(action);
    }

    function fill(replacement: string): void {
        setText(replacement);
        input.current?.focus();
    }

    return (
        <SafeAreaView style={[styles.fill, { backgroundColor: theme.page }]}>
            <View style={[styles.column, styles.bar]}>
                <IconButton kind="plain" icon="back" label={t('common.cancel')} onPress={leave} />
                <View style={styles.fill}>
                    <SearchField
                        ref={input}
                        label={t('browser.address')}
                        icon={isIncognito ? 'incognito' : 'search'}
                        content="address"
                        keyboardType={Platform.select({ ios: 'web-search', default: 'url' })}
                        enterKeyHint="go"
                        autoComplete="off"
                        autoFocus
                        selectTextOnFocus={text !== '' && text === initial}
                        value={text}
                        clear={{ label: t('address.clear'), onPress: () => fill('') }}
                        onChange={setText}
                        onSubmitEditing={() => go(submitAddress(text))}
                    />
                </View>
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.column, styles.list]}>
                <Suggestions query={text === initial ? '' : text.trim()} onGo={go} onFill={fill} />
            </ScrollView>
        </SafeAreaView>
    );
}

/** Takes an address or search terms, over the whole screen so that suggestions have room above the keyboard. */
export function AddressEditor({ onClose }: AddressEditorProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Overlay label={t('address.title')} onClose={onClose}>
            <Editor onClose={onClose} />
        </Overlay>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { alignSelf: 'center', width: '100%', maxWidth: CONTENT_WIDTH },
    bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6, paddingStart: 2, paddingEnd: SPACE.small },
    list: { gap: SPACE.small, padding: SPACE.small, paddingTop: SPACE.tight },
});
