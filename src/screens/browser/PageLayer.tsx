import { type ReactElement, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { NEW_TAB_URL } from '../../core/address/url';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ViewSlot } from '../../runtime/pages/livePages';
import { selectPage, selectUrlShownIn } from '../../store/pages/selectors';
import { selectTab } from '../../store/tabs/selectors';
import { focusPane } from '../../store/tabs/split';
import { TOUCH_SIZE } from '../../theme/tokens';
import { NewTabPage } from '../newTab/NewTabPage';
import { PullIndicator } from '../pageTools/PullIndicator';
import { FailurePage } from './FailurePage';
import { Divider } from './split/Divider';
import { paneFrame } from './split/frames';
import { PaneHeader } from './split/PaneHeader';
import { useRoom } from './split/useRoom';

/** Focuses a pane on any touch within it, and leaves that touch to whatever it was meant for. */
function useFocusOnTouch(tabId: string | null): () => boolean {
    const dispatch = useAppDispatch();
    return () => {
        if (tabId !== null) {
            dispatch(focusPane(tabId));
        }
        return false;
    };
}

/** `frame` is null for a tab that is out of view. */
function LiveView({ frame, ...slot }: Omit<ViewSlot, 'key'> & { frame: ViewStyle | null }): ReactElement {
    const { PageView } = useEnvironment().services.webView;
    const isUncovered = useAppSelector(
        state => selectTab(state, slot.tabId)?.url !== NEW_TAB_URL && !selectPage(state, slot.tabId).failure,
    );
    const visible = frame !== null && isUncovered;
    return (
        <View
            collapsable={false}
            aria-hidden={!visible}
            onStartShouldSetResponderCapture={useFocusOnTouch(slot.tabId)}
            style={[StyleSheet.absoluteFill, frame, !visible && styles.hidden]}>
            <PageView {...slot} visible={visible} />
        </View>
    );
}

/** Our own pages, which lie over a tab's web view. `pane` is null outside split view. */
function Cover({ tabId, pane }: { tabId: string | null; pane: ViewStyle | null }): ReactElement {
    const isNewTab = useAppSelector(state => selectUrlShownIn(state, tabId) === NEW_TAB_URL);
    const failure = useAppSelector(state => selectPage(state, tabId).failure);
    return (
        <View
            onStartShouldSetResponderCapture={useFocusOnTouch(tabId)}
            style={[StyleSheet.absoluteFill, styles.cover, pane]}>
            {pane && tabId !== null && <PaneHeader tabId={tabId} />}
            <View style={styles.cover}>
                {isNewTab && <NewTabPage isInPane={pane !== null} />}
                {tabId !== null &&
                    (failure ? <FailurePage tabId={tabId} failure={failure} /> : <PullIndicator tabId={tabId} />)}
            </View>
        </View>
    );
}

/** Every live web view, as keyed siblings. Hidden and split are styles, since a new parent would end the page. */
export function PageLayer(): ReactElement {
    const slots = useAppSelector(state => state.views);
    const activeId = useAppSelector(state => state.tabs.activeId);
    const split = useAppSelector(state => state.tabs.split);
    const [room, measure] = useRoom();
    const [share, setShare] = useState(0.5);
    const shown: (string | null)[] = split ?? [activeId];

    function paneOf(tabId: string | null): ViewStyle | null {
        return split && paneFrame(shown.indexOf(tabId), share, room.isLandscape);
    }

    return (
        <View onLayout={measure} style={[styles.layer, { backgroundColor: useTheme().page }]}>
            {slots.map(({ key, ...slot }) => (
                <LiveView
                    key={key}
                    {...slot}
                    frame={
                        shown.includes(slot.tabId)
                            ? { ...paneOf(slot.tabId), paddingTop: split ? TOUCH_SIZE : 0 }
                            : null
                    }
                />
            ))}
            {shown.map(tabId => (
                <Cover key={`cover ${tabId}`} tabId={tabId} pane={paneOf(tabId)} />
            ))}
            {split && <Divider room={room} share={share} onChange={setShare} />}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { flex: 1, overflow: 'hidden' },
    // `display: 'none'` would unmount the native view.
    hidden: { opacity: 0, pointerEvents: 'none' },
    cover: { flex: 1, pointerEvents: 'box-none' },
});
