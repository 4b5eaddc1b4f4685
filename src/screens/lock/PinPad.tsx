import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Text, Tile } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { PIN_LENGTH } from '../../core/lock/rules';
import { useEnvironment } from '../../hooks/useEnvironment';
import { SPACE } from '../../theme/tokens';
import { Keypad } from './Keypad';
import { useOnLeaving } from './useOnLeaving';

interface PinPadProps {
    title: string;
    hint: string;
    /** What was wrong with the last PIN, if anything. */
    problem: string;
    disabled?: boolean;
    onSubmit(pin: string): Promise<void>;
    /** Buttons for under the pad. */
    children: ReactNode;
}

/** A whole screen that takes one PIN. In landscape its two halves stand side by side. */
export function PinPad({ title, hint, problem, disabled = false, onSubmit, children }: PinPadProps): ReactElement {
    const { t } = useTranslation();
    const { shell } = useEnvironment().services;
    const { page, accent, muted } = useTheme();
    const [pin, setPin] = useState('');
    const [isBusy, setBusy] = useState(false);

    useOnLeaving(() => setPin(''));
    useEffect(() => AccessibilityInfo.announceForAccessibility(problem || title), [problem, title]);

    function type(digit: string): void {
        shell.tick();
        setPin(typed => (typed + digit).slice(0, PIN_LENGTH.most));
    }

    async function submit(): Promise<void> {
        setBusy(true);
        await onSubmit(pin);
        setPin('');
        setBusy(false);
    }

    const dots = Array.from({ length: Math.max(pin.length, PIN_LENGTH.least) }, (_, i) => {
        const look = i < pin.length ? { backgroundColor: accent, borderColor: accent } : { borderColor: muted };
        return <View key={i} style={[styles.dot, look]} />;
    });
    return (
        <SafeAreaView style={[styles.screen, { backgroundColor: page }]}>
            <ScrollView contentContainerStyle={styles.halves}>
                <View style={[styles.half, styles.heading]}>
                    <Tile icon={disabled ? 'timer' : 'lock'} tone={disabled ? 'warning' : 'accent'} size={56} />
                    <Text role="heading" size="title" weight="bold" centered>
                        {title}
                    </Text>
                    <Text tone={disabled ? 'warning' : 'muted'} face="digits" centered>
                        {hint}
                    </Text>
                    <View accessible role="img" aria-label={t('lock.typed', { count: pin.length })} style={styles.dots}>
                        {dots}
                    </View>
                    <Text size="small" tone="danger" centered style={styles.problem}>
                        {problem}
                    </Text>
                </View>
                <View style={styles.half}>
                    <Keypad
                        disabled={disabled || isBusy}
                        canSubmit={!disabled && pin.length >= PIN_LENGTH.least}
                        onDigit={type}
                        onErase={() => setPin(typed => typed.slice(0, -1))}
                        onSubmit={submit}
                    />
                    <View style={styles.buttons}>{children}</View>
                </View>
            </ScrollView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    halves: {
        flexGrow: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        columnGap: SPACE.section,
        rowGap: SPACE.small,
        padding: SPACE.small,
    },
    half: { width: 300, maxWidth: '100%', gap: SPACE.small },
    heading: { alignItems: 'center' },
    dots: { flexDirection: 'row', gap: SPACE.small, paddingTop: SPACE.medium, paddingBottom: SPACE.tight },
    dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 1.5 },
    // Two lines are kept free, so that a message does not move the keys from under the thumb.
    problem: { minHeight: 34 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
