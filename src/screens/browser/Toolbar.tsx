import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { knownIds } from '../../core/layout';
import { useAppSelector } from '../../hooks/useStore';
import { type ActionId, ACTIONS } from './actions';
import { useAction } from './useAction';

function ToolbarButton({ id }: { id: ActionId }): ReactElement {
    return <IconButton kind="plain" size={22} style={styles.button} {...useAction(id)} />;
}

/** The actions under the thumb. */
export function Toolbar(): ReactElement {
    const { card, border } = useTheme();
    const ids = useAppSelector(state => state.settings.toolbar);
    return (
        <SafeAreaView
            role="toolbar"
            edges={['bottom']}
            style={[styles.bar, { backgroundColor: card, borderColor: border }]}>
            {knownIds(ids, ACTIONS).map(id => (
                <ToolbarButton key={id} id={id} />
            ))}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
    button: { flex: 1, height: 54 },
});
