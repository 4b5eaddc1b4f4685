import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { overlay } from '../../store/overlay/slice';
import { AddressEditor } from '../address/AddressEditor';
import { AssistantSheet } from '../assistant/sheet/AssistantSheet';
import { ReportSheet } from '../blocker/report/ReportSheet';
import { TextSizeSheet } from '../pageTools/TextSizeSheet';
import { MenuSheet } from './MenuSheet';
import { SplitSheet } from './split/SplitSheet';

/** Whichever sheet is open over the browser. */
export function BrowserOverlays(): ReactElement | null {
    const dispatch = useAppDispatch();
    const open = useAppSelector(state => state.overlay);

    function close(): void {
        dispatch(overlay.actions.closed());
    }

    switch (open?.kind) {
        case 'address':
            return <AddressEditor onClose={close} />;
        case 'assistant':
            return <AssistantSheet onClose={close} />;
        case 'menu':
            return <MenuSheet onClose={close} />;
        case 'report':
            return <ReportSheet onClose={close} />;
        case 'textSize':
            return <TextSizeSheet onClose={close} />;
        case 'split':
            return <SplitSheet onClose={close} />;
        case undefined:
            return null;
    }
}
