import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSystemBack } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import { NEW_TAB_URL } from '../../core/address/url';
import { useAppDispatch, useAppSelector, useAttempt } from '../../hooks/useStore';
import { selectShownUrl } from '../../store/pages/selectors';
import { backStep } from '../../store/pages/thunks';
import { selectIsIncognito } from '../../store/tabs/selectors';
import { PickerBar } from '../blocker/picker/PickerBar';
import { DiagnosisBar } from '../blocker/report/DiagnosisBar';
import { OfferedDownload } from '../downloads/OfferedDownload';
import { FindBar } from '../pageTools/FindBar';
import { WithheldPopupBar } from '../privacy/WithheldPopupBar';
import { PagePrompts } from '../prompts/PagePrompts';
import { IncognitoLook } from '../tabs/IncognitoLook';
import { AddressBar } from './AddressBar';
import { BrowserOverlays } from './BrowserOverlays';
import { PageLayer } from './PageLayer';
import { Toolbar } from './Toolbar';

function Browser(): ReactElement {
    const theme = useTheme();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const attempt = useAttempt();
    const isNewTab = useAppSelector(state => selectShownUrl(state) === NEW_TAB_URL && !state.tabs.split);
    const isPicking = useAppSelector(state => state.picking !== null);
    const isFinding = useAppSelector(state => state.pageSearch !== null);

    useSystemBack(() => {
        if (!navigation.isFocused()) {
            navigation.dispatch(StackActions.pop());
            return true;
        }
        const step = dispatch((_, getState) => backStep(getState()));
        if (step) {
            void attempt(step);
        }
        return step !== null;
    });

    return (
        <SafeAreaView
            edges={['top', 'left', 'right']}
            style={[styles.screen, { backgroundColor: isNewTab ? theme.page : theme.card }]}>
            {!isNewTab && <AddressBar />}
            <PageLayer />
            <WithheldPopupBar />
            <DiagnosisBar />
            {isPicking ? <PickerBar /> : isFinding ? <FindBar /> : <Toolbar />}
            <BrowserOverlays />
            <OfferedDownload from="page" />
            <PagePrompts />
        </SafeAreaView>
    );
}

/** The page, between the address bar and the toolbar. It stays mounted under every other screen. */
export function BrowserScreen(): ReactElement {
    return (
        <IncognitoLook isOn={useAppSelector(selectIsIncognito)}>
            <Browser />
        </IncognitoLook>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
