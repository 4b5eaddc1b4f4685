import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectOffer } from '../../store/downloads/selectors';
import { SetupSheet } from './SetupSheet';

interface OfferedDownloadProps {
    /** The page in view, or an address that the user pasted. */
    from: 'page' | 'address';
}

/** The setup sheet of the oldest download that waits for the user. */
export function OfferedDownload({ from }: OfferedDownloadProps): ReactElement | null {
    const offer = useAppSelector(state => selectOffer(state, from === 'page' ? state.tabs.activeId : null));
    return useIsFocused() && offer ? <SetupSheet key={offer.id} offer={offer} /> : null;
}
