import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components';
import { ScriptCommands } from '../userscripts/ScriptCommands';
import { ActionGrid } from './menu/ActionGrid';
import { PageHeader } from './menu/PageHeader';

interface MenuSheetProps {
    onClose(): void;
}

/** The actions that are not in the toolbar. */
export function MenuSheet({ onClose }: MenuSheetProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Sheet label={t('browser.actions.menu')} onClose={onClose}>
            <PageHeader />
            <ActionGrid />
            <ScriptCommands />
        </Sheet>
    );
}
