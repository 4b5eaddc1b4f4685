import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Button } from '../../../components';
import type { Message } from '../../../core/assistant/chat';
import { useAppSelector } from '../../../hooks/useStore';
import { selectThread } from '../../../store/assistant/selectors';
import { SPACE } from '../../../theme/tokens';
import { Question } from './Question';
import { Reply } from './Reply';

const STRETCH = 12;
const NONE: Message[] = [];

/**
 * The thread. Its last exchange is at least as tall as the view and is scrolled to the top, so that a reply is read
 * from its start and nothing moves while it grows.
 */
export function Messages(): ReactElement {
    const { t } = useTranslation();
    const latest = useAppSelector(selectThread)?.messages ?? NONE;
    // React renders a deferred value in slices, so a long reply does not hold the thread.
    const messages = useDeferredValue(latest, NONE);
    const scroller = useRef<BottomSheetScrollViewMethods>(null);
    const [first, setFirst] = useState(Math.max(0, latest.length - STRETCH));
    const [minHeight, setMinHeight] = useState(0);
    const scrolledFor = useRef('');
    const last = Math.max(0, messages.length - 2);

    function render(message: Message, index: number): ReactElement {
        return message.role === 'user' ? (
            <Question key={message.id} message={message} />
        ) : (
            <Reply key={message.id} message={message} page={messages[index - 1]?.page ?? null} isLast={index > last} />
        );
    }

    function showLast({ nativeEvent }: LayoutChangeEvent): void {
        const occasion = `${last} ${minHeight}`;
        if (scrolledFor.current !== occasion) {
            scrolledFor.current = occasion;
            scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
        }
    }

    return (
        <View style={styles.fill} onLayout={event => setMinHeight(event.nativeEvent.layout.height)}>
            <BottomSheetScrollView
                ref={scroller}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.spaced}>
                {first > 0 && (
                    <Button
                        kind="plain"
                        label={t('assistant.earlier')}
                        onPress={() => setFirst(Math.max(0, first - STRETCH))}
                    />
                )}
                {messages.slice(first, last).map((message, i) => render(message, first + i))}
                <View key={last} style={[styles.spaced, { minHeight }]} onLayout={showLast}>
                    {messages.slice(last).map((message, i) => render(message, last + i))}
                </View>
            </BottomSheetScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    spaced: { gap: SPACE.small },
});
