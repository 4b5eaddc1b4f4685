import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Message, type MessageProps } from './Message';

/** Covers its parent, for when there is nothing else to show. */
export function FullPageMessage(props: MessageProps): ReactElement {
    return (
        <ScrollView
            style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().page }]}
            contentContainerStyle={styles.content}>
            <Message {...props} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center' },
});
