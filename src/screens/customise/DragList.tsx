import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
    clamp,
    type SharedValue,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Card, Icon } from '../../components';
import { Hairline } from '../../components/layout/Rows';
import { DeviceContext } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import { useProvided } from '../../context/useProvided';
import { DURATION, TOUCH_SIZE } from '../../theme/tokens';

interface DragListProps<Id> {
    ids: Id[];
    /** All rows have to be of one height. */
    renderRow(id: Id): ReactNode;
    /** Gives whether the new order was stored. */
    onMove(from: number, to: number): Promise<boolean>;
}

/** The row in the hand, and where it is now, both counted in rows. */
type Held = { from: number; at: number } | null;

interface DragRowProps {
    index: number;
    count: number;
    height: number;
    held: SharedValue<Held>;
    onDrop(from: number, to: number): void;
    children: ReactNode;
}

function DragRow({ index, count, height, held, onDrop, children }: DragRowProps): ReactElement {
    const { card, raised } = useTheme();
    const device = useProvided(DeviceContext);
    const tick = (): void => device.tick();

    const drag = usePanGesture({
        // Sooner than the screen would start to scroll.
        minDistance: 1,
        onActivate: () => {
            'worklet';
            held.set({ from: index, at: index });
            scheduleOnRN(tick);
        },
        onUpdate: ({ translationY }) => {
            'worklet';
            held.set({ from: index, at: clamp(index + translationY / height, 0, count - 1) });
        },
        onDeactivate: ({ canceled }) => {
            'worklet';
            const at = canceled ? index : Math.round(held.get()?.at ?? index);
            held.set({ from: index, at });
            scheduleOnRN(onDrop, index, at);
        },
    });

    const moving = useAnimatedStyle(() => {
        const { from, at } = held.get() ?? { from: -1, at: -1 };
        if (from === index) {
            return { zIndex: 1, backgroundColor: raised, transform: [{ translateY: (at - from) * height }] };
        }
        const to = Math.round(at);
        const isPassed = index >= Math.min(from, to) && index <= Math.max(from, to);
        const translateY = withTiming(isPassed ? Math.sign(from - to) * height : 0, { duration: DURATION.change });
        return { zIndex: 0, backgroundColor: card, transform: [{ translateY }] };
    });

    return (
        <Animated.View role="listitem" style={moving}>
            {index > 0 && <Hairline />}
            <View style={styles.row}>
                <View style={styles.content}>{children}</View>
                <GestureDetector gesture={drag}>
                    <View aria-hidden collapsable={false} style={styles.handle}>
                        <Icon name="drag" tone="muted" />
                    </View>
                </GestureDetector>
            </View>
        </Animated.View>
    );
}

function InOneOrder<Id extends string>({ ids, renderRow, onMove }: DragListProps<Id>): ReactElement {
    const held = useSharedValue<Held>(null);
    const [height, setHeight] = useState(1);

    async function drop(from: number, to: number): Promise<void> {
        if (from === to || !(await onMove(from, to))) {
            held.set(null);
        }
    }

    return (
        <Card role="list" onLayout={event => setHeight(event.nativeEvent.layout.height / ids.length)}>
            {ids.map((id, index) => (
                <DragRow key={id} index={index} count={ids.length} height={height} held={held} onDrop={drop}>
                    {renderRow(id)}
                </DragRow>
            ))}
        </Card>
    );
}

/** Rows with handles. A new order is mounted anew, so its rows change places in the frame that their offsets go. */
export function DragList<Id extends string>(props: DragListProps<Id>): ReactElement {
    return <InOneOrder key={props.ids.join(' ')} {...props} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    content: { flex: 1, marginEnd: -12 },
    handle: { width: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
