import { DefaultTheme, NavigationContainer, StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { addListener, type UnsubscribeListener } from '@reduxjs/toolkit';
import { type ReactElement, useEffect, useMemo } from 'react';
import { OverlayHost, SheetWatch } from '../components';
import { useTheme } from '../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { Notices } from '../screens/shell/Notices';
import { ScriptReview } from '../screens/userscripts/review/ScriptReview';
import { browserWanted } from '../store/overlay/slice';
import { Screens } from './Screens';

/** The screens, with the sheets, dialogs and notices that lie over them. */
export function Navigation(): ReactElement {
    const { scheme, page } = useTheme();
    const dispatch = useAppDispatch();
    const isOpen = useAppSelector(state => state.lock === 'open');
    const navigation = useNavigationContainerRef();
    const theme = useMemo(
        () => ({ ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, background: page } }),
        [scheme, page],
    );

    useEffect(() => {
        function effect(): void {
            if (navigation.isReady() && navigation.canGoBack()) {
                navigation.dispatch(StackActions.popToTop());
            }
        }
        return dispatch(addListener({ actionCreator: browserWanted, effect })) as unknown as UnsubscribeListener;
    }, [dispatch, navigation]);

    return (
        <NavigationContainer ref={navigation} theme={theme} documentTitle={{ enabled: false }}>
            <SheetWatch>
                <OverlayHost>
                    <Screens />
                    <ScriptReview />
                </OverlayHost>
                {/* A notice waits for the lock to open, so it is neither read out nor missed. */}
                {isOpen && <Notices />}
            </SheetWatch>
        </NavigationContainer>
    );
}
