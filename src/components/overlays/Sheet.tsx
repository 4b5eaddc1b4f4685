import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { CONTENT_WIDTH, DURATION, PAGE_MARGIN, RADIUS, SPACE, TOUCH_SIZE } from '../../theme/tokens';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';

interface SheetProps {
    label: string;
    onClose(): void;
    /** A share of the screen, for content that scrolls by itself. Without it the sheet fits its content. */
    height?: `${number}%`;
    children: ReactNode;
}

const MOTION = { duration: DURATION.sheet };

function Handle(): ReactElement {
    return <View style={[styles.handle, { backgroundColor: `${useTheme().muted}66` }]} />;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ label, onClose, height, children }: SheetProps): ReactElement {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const sheet = useRef<BottomSheet>(null);
    const content = [styles.content, { paddingBottom: insets.bottom + PAGE_MARGIN }];
    return (
        <Overlay label={label} onClose={onClose}>
            <Scrim onPress={() => sheet.current?.close()} />
            <BottomSheet
                ref={sheet}
                // Otherwise a screen reader takes the whole sheet for one slider.
                accessible={null}
                accessibilityRole={null}
                accessibilityLabel={null}
                enablePanDownToClose
                enableDynamicSizing={!height}
                snapPoints={height && [height]}
                topInset={insets.top + TOUCH_SIZE}
                animationConfigs={MOTION}
                backgroundComponent={null}
                handleComponent={Handle}
                style={[styles.sheet, { backgroundColor: theme.page }]}
                onClose={onClose}>
                {height ? (
                    <View style={[content, styles.fill]}>{children}</View>
                ) : (
                    <BottomSheetScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={StyleSheet.flatten(content)}>
                        {children}
                    </BottomSheetScrollView>
                )}
            </BottomSheet>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
    handle: { alignSelf: 'center', width: 36, height: 4, marginTop: 8, marginBottom: 14, borderRadius: 2 },
    content: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: CONTENT_WIDTH,
        gap: SPACE.small,
        paddingHorizontal: PAGE_MARGIN,
    },
    fill: { flex: 1 },
});
