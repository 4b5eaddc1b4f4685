import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

interface FootnoteProps {
    children: string;
}

/** A remark on the card beside it. */
export function Footnote({ children }: FootnoteProps): ReactElement {
    return (
        <Text size="small" tone="muted" style={styles.note}>
            {children}
        </Text>
    );
}

const styles = StyleSheet.create({
    note: { paddingHorizontal: 2 },
});
