import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, Text } from '../../../components';
import { plainText, type TextBlock } from '../../../core/reader/article';
import { SPACE } from '../../../theme/tokens';
import { useReadingFont } from '../context';

interface CodeProps {
    block: TextBlock;
}

/** Preformatted text. Its lines are kept whole, and scroll sideways. */
export function Code({ block }: CodeProps): ReactElement {
    const { fontSize, lineHeight } = useReadingFont(0.75);
    return (
        <Card style={styles.card}>
            <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.lines}>
                <Text selectable face="code" style={{ fontSize, lineHeight }}>
                    {plainText(block.spans)}
                </Text>
            </ScrollView>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { marginVertical: SPACE.small },
    lines: { padding: 12 },
});
