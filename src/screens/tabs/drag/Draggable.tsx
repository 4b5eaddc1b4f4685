import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useProvided } from '../../../context/useProvided';
import type { Tab } from '../../../core/tabs/tab';
import { DraggingContext, type Point } from './context';

interface DraggableProps {
    tab: Tab;
    /** It was held, and let go where it lay. */
    onHold(): void;
    children: ReactNode;
}

export const LIFT_AFTER_MS = 350;
const WOBBLE = 10;

/** A card that a held finger lifts. A finger that moves sooner scrolls the list. */
export function Draggable({ tab, onHold, children }: DraggableProps): ReactElement {
    const card = useRef<View>(null);
    const { travel, lift, release } = useProvided(DraggingContext);

    function begin(grip: Point): void {
        lift(tab, card.current as View, grip);
    }

    function end(distance: number, isCancelled: boolean): void {
        release(!isCancelled && distance > WOBBLE ? tab : null);
        if (!isCancelled && distance <= WOBBLE) {
            onHold();
        }
    }

    const drag = usePanGesture({
        activateAfterLongPress: LIFT_AFTER_MS,
        onActivate: ({ x, y }) => {
            'worklet';
            travel.set({ x: 0, y: 0 });
            scheduleOnRN(begin, { x, y });
        },
        onUpdate: ({ translationX, translationY }) => {
            'worklet';
            travel.set({ x: translationX, y: translationY });
        },
        onDeactivate: ({ translationX, translationY, canceled }) => {
            'worklet';
            scheduleOnRN(end, Math.hypot(translationX, translationY), canceled);
        },
    });

    return (
        <View ref={card} collapsable={false}>
            <GestureDetector gesture={drag}>
                <View collapsable={false}>{children}</View>
            </GestureDetector>
        </View>
    );
}
