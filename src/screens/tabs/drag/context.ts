import { createContext } from 'react';
import type { View } from 'react-native';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import type { Tab } from '../../../core/tabs/tab';

export interface Point {
    x: number;
    y: number;
}

export interface Zone {
    view: View;
    /** It lies over other zones. */
    isOnTop: boolean;
    onDrop(tab: Tab): void;
}

/** What the cards and drop zones of one `DragArea` share. */
export interface Dragging {
    zones: Map<string, Zone>;
    /** How far the finger has moved since it lifted the card. */
    travel: SharedValue<Point>;
    /** The id of the zone under the finger. */
    hovered: DerivedValue<string | undefined>;
    /** `grip` is where the finger is within `card`. */
    lift(tab: Tab, card: View, grip: Point): void;
    release(dropped: Tab | null): void;
}

export const DraggingContext = createContext<Dragging | null>(null);
