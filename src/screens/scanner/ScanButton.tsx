import type { ReactElement } from 'react';
import { IconButton } from '../../components';
import { useAction } from '../browser/useAction';

/** The way to the scanner from the new tab page's search box. */
export function ScanButton(): ReactElement {
    const { icon, label, onPress } = useAction('scan');
    return <IconButton kind="plain" size={18} icon={icon} label={label} onPress={onPress} />;
}
