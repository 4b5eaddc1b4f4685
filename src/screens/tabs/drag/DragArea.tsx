import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import type { Tab } from '../../../core/tabs/tab';
import { type Dragging, DraggingContext, type Point, type Zone } from './context';

interface DragAreaProps {
    /** What follows the finger. */
    renderGhost(tab: Tab): ReactNode;
    /** What lies over the area for as long as a tab is held. */
    renderTray(tab: Tab): ReactNode;
    children: ReactNode;
}

/** Where things were when the card was lifted. Nothing scrolls while it is held. */
interface Survey {
    area: LayoutRectangle;
    start: Point;
    zones: (LayoutRectangle & { id: string })[];
}

const GHOST_WIDTH = 160;
const ABOVE_FINGER = 72;

function measure(view: View): Promise<LayoutRectangle> {
    return new Promise(resolve => view.measure((_x, _y, width, height, x, y) => resolve({ x, y, width, height })));
}

function zoneUnder(survey: Survey | null, travel: Point): string | undefined {
    'worklet';
    if (!survey) {
        return undefined;
    }
    const [x, y] = [survey.start.x + travel.x, survey.start.y + travel.y];
    const holds = (box: LayoutRectangle): boolean =>
        x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
    return holds(survey.area) ? survey.zones.find(holds)?.id : undefined;
}

/** Lets a `Draggable` within it be carried to a `DropZone`. */
export function DragArea({ renderGhost, renderTray, children }: DragAreaProps): ReactElement {
    const area = useRef<View>(null);
    const [held, setHeld] = useState<{ tab: Tab; card: View; grip: Point } | null>(null);
    const [zones] = useState(() => new Map<string, Zone>());
    const survey = useSharedValue<Survey | null>(null);
    const travel = useSharedValue({ x: 0, y: 0 });
    const hovered = useDerivedValue(() => zoneUnder(survey.get(), travel.get()));

    // After the render, so that the tray's zones are there too.
    useEffect(() => {
        async function takeSurvey(whole: View, card: View, grip: Point): Promise<void> {
            const topFirst = Array.from(zones).sort(([, a], [, b]) => Number(b.isOnTop) - Number(a.isOnTop));
            const { x, y } = await measure(card);
            survey.set({
                area: await measure(whole),
                start: { x: x + grip.x, y: y + grip.y },
                zones: await Promise.all(topFirst.map(async ([id, { view }]) => ({ id, ...(await measure(view)) }))),
            });
        }
        survey.set(null);
        if (held && area.current) {
            void takeSurvey(area.current, held.card, held.grip);
        }
    }, [held, survey, zones]);

    const dragging = useMemo(
        (): Dragging => ({
            zones,
            travel,
            hovered,
            lift: (tab, card, grip) => setHeld({ tab, card, grip }),
            release(dropped) {
                const zoneId = zoneUnder(survey.get(), travel.get());
                setHeld(null);
                if (dropped && zoneId) {
                    zones.get(zoneId)?.onDrop(dropped);
                }
            },
        }),
        [zones, travel, hovered, survey],
    );

    const following = useAnimatedStyle(() => {
        const known = survey.get();
        const { x, y } = travel.get();
        return {
            opacity: known ? 1 : 0,
            transform: [
                { translateX: known ? known.start.x - known.area.x + x : 0 },
                { translateY: known ? known.start.y - known.area.y + y : 0 },
            ],
        };
    });

    return (
        <DraggingContext value={dragging}>
            <View ref={area} collapsable={false} style={styles.area}>
                {children}
                {held && renderTray(held.tab)}
                {held && <Animated.View style={[styles.ghost, following]}>{renderGhost(held.tab)}</Animated.View>}
            </View>
        </DraggingContext>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1 },
    ghost: {
        position: 'absolute',
        top: -ABOVE_FINGER,
        left: -GHOST_WIDTH / 2,
        width: GHOST_WIDTH,
        pointerEvents: 'none',
    },
});
