import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE } from '../../theme/tokens';
import { Button, type ButtonProps } from '../controls/Button';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';

interface DialogProps {
    title: string;
    message?: string;
    /** Two stand side by side; more are stacked. */
    actions: ButtonProps[];
    /** Adds Cancel, which closes the dialog, in the same place as everywhere else. */
    cancellable?: boolean;
    onClose(): void;
    children?: ReactNode;
}

/** A question in the middle of the screen. A stray tap beside it does nothing, so typed text is never lost to one. */
export function Dialog({ title, message, actions, cancellable, onClose, children }: DialogProps): ReactElement {
    const { t } = useTranslation();
    const cancel: ButtonProps[] = cancellable
        ? [{ label: t('common.cancel'), kind: 'outlined', onPress: onClose }]
        : [];
    const isRow = cancel.length + actions.length <= 2;
    const buttons = isRow ? [...cancel, ...actions] : [...actions, ...cancel];
    return (
        <Overlay label={title} onClose={onClose}>
            <Scrim />
            <SafeAreaView style={styles.middle}>
                <Card style={styles.card}>
                    <ScrollView
                        persistentScrollbar
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}>
                        <Text role="heading" size="heading" weight="bold">
                            {title}
                        </Text>
                        {message ? <Text tone="muted">{message}</Text> : null}
                        {children}
                        <View style={[styles.actions, isRow && styles.row]}>
                            {buttons.map(action => (
                                <Button key={action.label} {...action} style={isRow && styles.share} />
                            ))}
                        </View>
                    </ScrollView>
                </Card>
            </SafeAreaView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    middle: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.large },
    card: { width: '100%', maxWidth: 400, maxHeight: '100%' },
    content: { gap: SPACE.small, padding: SPACE.large },
    actions: { gap: SPACE.small, marginTop: SPACE.small },
    row: { flexDirection: 'row', flexWrap: 'wrap' },
    share: { flexGrow: 1, minWidth: '45%' },
});
