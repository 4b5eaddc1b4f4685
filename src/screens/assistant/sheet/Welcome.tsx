import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components';
import { Message } from '../../../components/layout/Message';
import { displayOrigin } from '../../../core/address/display';
import { useAppSelector } from '../../../hooks/useStore';
import { selectModel, selectPageUrl } from '../../../store/assistant/selectors';
import { selectIsIncognito } from '../../../store/tabs/selectors';
import { useErrand } from './useErrand';

/** Stands in for a chat that has not begun, and says where its messages would go. */
export function Welcome(): ReactElement {
    const { t } = useTranslation();
    const run = useErrand();
    const model = useAppSelector(selectModel);
    const hasPage = useAppSelector(selectPageUrl) !== null;
    const incognito = useAppSelector(selectIsIncognito);
    const hint = model
        ? t('assistant.welcome', { host: displayOrigin(model.baseUrl) })
        : t('assistant.welcomeWithoutModel');
    return (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centred}>
            <Message
                icon="assistant"
                title={t('assistant.title')}
                hint={incognito ? `${hint} ${t('assistant.incognito')}` : hint}>
                {hasPage && <Button label={t('assistant.summarise')} onPress={() => run('summarise')} />}
            </Message>
        </BottomSheetScrollView>
    );
}

const styles = StyleSheet.create({
    centred: { flexGrow: 1, justifyContent: 'center' },
});
