import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text, Touchable } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { displayOrigin } from '../../../core/address/display';
import { NEW_TAB_URL } from '../../../core/address/url';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectUrlShownIn } from '../../../store/pages/selectors';
import { closePane } from '../../../store/tabs/split';
import { activateTab } from '../../../store/tabs/thunks';
import { PAGE_MARGIN, TOUCH_SIZE } from '../../../theme/tokens';

interface PaneHeaderProps {
    tabId: string;
}

/** Says whose page a pane shows, since the address bar speaks only for the focused one. */
export function PaneHeader({ tabId }: PaneHeaderProps): ReactElement {
    const { t } = useTranslation();
    const theme = useTheme();
    const dispatch = useAppDispatch();
    const url = useAppSelector(state => selectUrlShownIn(state, tabId));
    const isFocused = useAppSelector(state => state.tabs.activeId === tabId);
    const name = url === NEW_TAB_URL ? t('tabs.untitled') : displayOrigin(url);
    return (
        <View style={[styles.header, { backgroundColor: theme.card }]}>
            <View style={[styles.underline, { backgroundColor: theme[isFocused ? 'accent' : 'border'] }]} />
            <Touchable
                role="radio"
                label={t('tabs.split.focus', { name })}
                aria-checked={isFocused}
                onPress={() => dispatch(activateTab(tabId))}
                style={styles.name}>
                <Text
                    size="small"
                    weight="medium"
                    tone={isFocused ? 'accent' : 'muted'}
                    numberOfLines={1}
                    ellipsizeMode="head">
                    {name}
                </Text>
            </Touchable>
            <IconButton
                kind="plain"
                icon="close"
                tone="muted"
                size={18}
                label={t('tabs.split.close', { name })}
                onPress={() => dispatch(closePane(tabId))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { height: TOUCH_SIZE, flexDirection: 'row' },
    underline: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2 },
    name: { flex: 1, justifyContent: 'center', paddingStart: PAGE_MARGIN },
});
