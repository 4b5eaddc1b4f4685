import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, IconButton, Row, Sheet, Text } from '../../components';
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
    const [smaller, larger] = [-1, 1].map(step => TEXT_ZOOMS[TEXT_ZOOMS.indexOf(percent) + step]);
    const stepper = (
        <>
            <IconButton
                icon="subtract"
                label={t('pageTools.textSize.smaller')}
                disabled={!smaller}
                onPress={() => setPercent(smaller)}
            />
            <Text aria-live="polite" weight="bold" face="digits" centered style={styles.percent}>
                {t('pageTools.textSize.percent', { percent })}
            </Text>
            <IconButton
                icon="add"
                label={t('pageTools.textSize.larger')}
                disabled={!larger}
                onPress={() => setPercent(larger)}
            />
        </>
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

const styles = StyleSheet.create({
    percent: { minWidth: 56 },
});
