import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NEW_TAB_URL } from '../../core/address/url';
import { useTheme } from '../../context/ThemeContext';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import { selectPage, selectShownUrl } from '../../store/pages/selectors';
import { selectActiveTab } from '../../store/tabs/selectors';
import { NewTabPage } from '../newTab/NewTabPage';
import { FailurePage } from './FailurePage';

/** Every live web view, as keyed siblings: moving one to another parent would end its page. Our own pages lie over them. */
export function PageLayer(): ReactElement {
    const { PageView } = useEnvironment().services.webView;
    const slots = useAppSelector(state => state.views);
    const activeId = useAppSelector(state => state.tabs.activeId);
    const hasPage = useAppSelector(state => selectActiveTab(state)?.url !== NEW_TAB_URL);
    const isNewTab = useAppSelector(state => selectShownUrl(state) === NEW_TAB_URL);
    const failure = useAppSelector(state => selectPage(state).failure);
    return (
        <View style={[styles.layer, { backgroundColor: useTheme().page }]}>
            {slots.map(({ key, ...slot }) => {
                const visible = slot.tabId === activeId && hasPage && !failure;
                return (
                    <View
                        key={key}
                        collapsable={false}
                        aria-hidden={!visible}
                        style={[StyleSheet.absoluteFill, !visible && styles.hidden]}>
                        <PageView {...slot} visible={visible} />
                    </View>
                );
            })}
            {isNewTab && <NewTabPage key={activeId} />}
            {failure && <FailurePage failure={failure} />}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { flex: 1, overflow: 'hidden' },
    // `display: 'none'` would unmount the native view.
    hidden: { opacity: 0, pointerEvents: 'none' },
});
