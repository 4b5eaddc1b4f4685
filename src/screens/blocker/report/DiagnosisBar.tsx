import type { ReactElement } from 'react';
import { useAppSelector } from '../../../hooks/useStore';
import { DiagnosisStep } from './DiagnosisStep';

/** Stands under a page for as long as the search for what breaks it goes on. */
export function DiagnosisBar(): ReactElement | null {
    const diagnosis = useAppSelector(({ blocker, tabs }) =>
        blocker.diagnosis?.tabId === tabs.activeId ? blocker.diagnosis : null,
    );
    return diagnosis && <DiagnosisStep {...diagnosis} />;
}
