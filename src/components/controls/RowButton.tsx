import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { IconButton } from './IconButton';

interface RowButtonProps {
    icon: IconName;
    label: string;
    onPress(): unknown;
}

/** A quiet button at the end of a row. It reaches into the row's padding, so that its icon lines up with a chevron. */
export function RowButton(props: RowButtonProps): ReactElement {
    return <IconButton {...props} kind="plain" tone="muted" size={18} style={styles.button} />;
}

const styles = StyleSheet.create({
    button: { marginHorizontal: -13 },
});
