import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { tint } from '../../../theme/palette';
import { RADIUS, SPACE } from '../../../theme/tokens';

interface PassageProps {
    isCurrent: boolean;
    children: ReactNode;
}

/** How far the mark reaches past the text on each side. */
export const MARK_MARGIN = SPACE.small;

/** A part of the article, which is marked while it is being read aloud. */
export function Passage({ isCurrent, children }: PassageProps): ReactElement {
    const { accent } = useTheme();
    return (
        <View
            testID={isCurrent ? 'spoken' : undefined}
            style={[styles.passage, isCurrent && { backgroundColor: tint(accent) }]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    passage: { paddingHorizontal: MARK_MARGIN, borderRadius: RADIUS.control },
});
