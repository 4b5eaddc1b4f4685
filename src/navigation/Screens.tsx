import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BlockerScreen } from '../screens/blocker/BlockerScreen';
import { BrowserScreen } from '../screens/browser/BrowserScreen';
import type { Routes } from '../screens/routes';
import { SearchEngineScreen } from '../screens/settings/SearchEngineScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

const Stack = createNativeStackNavigator<Routes>();

/** The stack. Metro inlines each import where it is used, so a screen behind `getComponent` loads when first opened. */
export function Screens(): ReactElement {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Browser" component={BrowserScreen} />
            <Stack.Screen name="Blocker" getComponent={() => BlockerScreen} />
            <Stack.Screen name="SearchEngine" getComponent={() => SearchEngineScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        </Stack.Navigator>
    );
}
