import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Room {
    width: number;
    height: number;
    isLandscape: boolean;
}

/** The room that the panes share, and the `onLayout` that measures it. */
export function useRoom(): [Room, (event: LayoutChangeEvent) => void] {
    const [room, setRoom] = useState({ width: 0, height: 0, isLandscape: false });

    function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        const { width, height } = layout;
        // The keyboard can leave less height than width. Only a turn of the phone changes the width.
        setRoom(old =>
            width === 0
                ? old
                : { width, height, isLandscape: width > height && (old.isLandscape || width !== old.width) },
        );
    }

    return [room, measure];
}
