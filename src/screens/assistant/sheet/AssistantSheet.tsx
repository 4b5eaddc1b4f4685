import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components';
import { useAppSelector } from '../../../hooks/useStore';
import { selectThread } from '../../../store/assistant/selectors';
import { Composer } from './Composer';
import { Messages } from './Messages';
import { Pickers } from './Pickers';
import { Welcome } from './Welcome';

interface AssistantSheetProps {
    onClose(): void;
}

/** The chat over the page. It steps aside while one of its screens is open, and is back afterwards. */
export function AssistantSheet({ onClose }: AssistantSheetProps): ReactElement | null {
    const { t } = useTranslation();
    const chatId = useAppSelector(state => selectThread(state)?.id);
    return useIsFocused() ? (
        <Sheet label={t('assistant.title')} height="80%" onClose={onClose}>
            <Pickers hasChat={chatId !== undefined} />
            {chatId ? <Messages key={chatId} /> : <Welcome />}
            <Composer />
        </Sheet>
    ) : null;
}
