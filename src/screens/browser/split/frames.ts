import type { ViewStyle } from 'react-native';

export const DIVIDER_SIZE = 12;

/** Where a pane lies, when the first takes `share` of the room. */
export function paneFrame(index: number, share: number, isSideBySide: boolean): ViewStyle {
    const inset = `${(index === 0 ? 1 - share : share) * 100}%` as const;
    const margin = DIVIDER_SIZE / 2;
    if (isSideBySide) {
        return index === 0 ? { right: inset, marginRight: margin } : { left: inset, marginLeft: margin };
    }
    return index === 0 ? { bottom: inset, marginBottom: margin } : { top: inset, marginTop: margin };
}
