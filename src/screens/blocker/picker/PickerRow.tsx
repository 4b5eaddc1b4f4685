import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { useAttempt } from '../../../hooks/useStore';
import { startPicking } from '../../../store/picker/thunks';

/** The page report's way into the picker. */
export function PickerRow(): ReactElement {
    const { t } = useTranslation();
    const { accent } = useTheme();
    const attempt = useAttempt();
    return <Row icon="pick" title={t('picker.title')} onPress={() => attempt(startPicking(accent))} />;
}
