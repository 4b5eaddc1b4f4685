import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Segments, Sheet, Stepper } from '../../components';
import { READER_FACES, READER_SIZES, READER_THEMES } from '../../core/reader/settings';
import { useSetting } from '../../hooks/useSetting';

interface LookSheetProps {
    onClose(): void;
}

/** Sets the reader's font and theme. It is kept low, so that the article behind it is the preview. */
export function LookSheet({ onClose }: LookSheetProps): ReactElement {
    const { t } = useTranslation();
    const [size, setSize] = useSetting('readerSize');
    const [face, setFace] = useSetting('readerFace');
    const [theme, setTheme] = useSetting('readerTheme');
    const sizes = (
        <Stepper
            label={t('reader.look.size')}
            value={READER_SIZES.indexOf(size)}
            least={0}
            most={READER_SIZES.length - 1}
            text={String(size)}
            onChange={index => setSize(READER_SIZES[index])}
        />
    );
    return (
        <Sheet label={t('reader.look.title')} onClose={onClose}>
            <Card>
                <Row icon="textSize" title={t('reader.look.size')} trailing={sizes} />
            </Card>
            <Segments
                label={t('reader.look.face')}
                options={READER_FACES}
                value={face}
                labelOf={option => t(`reader.look.faces.${option}`)}
                onChange={setFace}
            />
            <Segments
                label={t('reader.look.theme')}
                options={READER_THEMES}
                value={theme}
                labelOf={option => t(`reader.look.themes.${option}`)}
                onChange={setTheme}
            />
        </Sheet>
    );
}
