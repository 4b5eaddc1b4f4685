import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { CONTENT_WIDTH, DURATION, PAGE_MARGIN, RADIUS, SPACE, TOUCH_SIZE } from '../../theme/tokens';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { useCountAsSheet } from './SheetWatch';

interface SheetProps {
    label: string;
    onClose(): void;
    /** A share of the screen, for content that scrolls by itself. Without it the sheet fits its content. */
    height?: `${number}%`;
    children: ReactNode;
}

const MOTION = { duration: DURATION.sheet };
/** Below this, on its side or under a keyboard, a share of the screen would leave no room to read. */
const LOW_ROOM = 520;

function Handle(): ReactElement {
    return <View style={[styles.handle, { backgroundColor: `${useTheme().muted}66` }]} />;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ label, onClose, height, children }: SheetProps): ReactElement {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const sheet = useRef<BottomSheet>(null);
    const content = [styles.content, { paddingBottom: insets.bottom + PAGE_MARGIN }];
    const [room, setRoom] = useState<number>();
    const fillsRoom = height !== undefined && room !== undefined && room < LOW_ROOM;
    const topInset = insets.top + (fillsRoom ? SPACE.small : TOUCH_SIZE);
    // A point short, as the library will not move a sheet to the very top when the phone turns or the keyboard opens.
    const tallest = room && room - topInset - 1;
    useCountAsSheet();
    return (
        <Overlay label={label} onClose={onClose}>
            <View style={StyleSheet.absoluteFill} onLayout={event => setRoom(event.nativeEvent.layout.height)}>
                <Scrim onPress={() => sheet.current?.close()} />
            </View>
            <BottomSheet
                ref={sheet}
                // Otherwise a screen reader takes the whole sheet for one slider.
                accessible={null}
                accessibilityRole={null}
                accessibilityLabel={null}
                enablePanDownToClose
                enableDynamicSizing={!height}
                snapPoints={height && [fillsRoom ? '99%' : height]}
                topInset={topInset}
                maxDynamicContentSize={tallest}
                animationConfigs={MOTION}
                backgroundComponent={null}
                handleComponent={Handle}
                style={[styles.sheet, { backgroundColor: theme.page, outlineColor: theme.border }]}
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
    // In the dark, only the outline tells the sheet from what it covers.
    sheet: {
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        outlineStyle: 'solid',
        outlineWidth: 1,
    },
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
