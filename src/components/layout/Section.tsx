import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { Text } from '../display/Text';

interface SectionProps {
    title: string;
    action?: { label: string; onPress(): unknown };
    children?: ReactNode;
}

/** Content under a small upper-case label. */
export function Section({ title, action, children }: SectionProps): ReactElement {
    return (
        <View style={styles.section}>
            <View style={styles.heading}>
                <Text role="heading" size="caption" weight="bold" tone="muted" style={styles.title}>
                    {title}
                </Text>
                {action && (
                    <Touchable {...action} style={styles.action}>
                        <Text size="small" weight="medium" tone="accent">
                            {action.label}
                        </Text>
                    </Touchable>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: 8, paddingTop: 12 },
    heading: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2 },
    title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.8 },
    action: {
        alignItems: 'flex-end',
        justifyContent: 'center',
        marginTop: -20,
        marginBottom: -8,
        paddingTop: 12,
        paddingStart: SPACE.small,
    },
});
