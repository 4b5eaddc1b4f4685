import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, Sheet, Stepper } from '../../components';
import { DEFAULTS } from '../../constants/defaults';
import { TEXT_ZOOMS } from '../../core/settings';
import { useSetting } from '../../hooks/useSetting';

interface TextSizeSheetProps {
    onClose(): void;
}

/** Sets the size of pages' text. It is kept low, so that the page behind it is the preview. */
export function TextSizeSheet({ onClose }: TextSizeSheetProps): ReactElement {
    const { t } = useTranslation();
    const [percent, setPercent] = useSetting('textZoom');
    const usual = DEFAULTS.settings.textZoom;
    const stepper = (
        <Stepper
            label={t('pageTools.textSize.title')}
            value={TEXT_ZOOMS.indexOf(percent)}
            least={0}
            most={TEXT_ZOOMS.length - 1}
            text={t('pageTools.textSize.percent', { percent })}
            onChange={index => setPercent(TEXT_ZOOMS[index])}
        />
    );
    return (
        <Sheet label={t('pageTools.textSize.title')} onClose={onClose}>
            <Card>
                <Row title={t('pageTools.textSize.title')} detail={t('pageTools.textSize.hint')} trailing={stepper} />
            </Card>
            <Button
                kind="plain"
                label={t('pageTools.textSize.reset')}
                disabled={percent === usual}
                onPress={() => setPercent(usual)}
            />
        </Sheet>
    );
}
