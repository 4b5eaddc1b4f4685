import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Field, Text } from '../../components';
import type { ButtonProps } from '../../components/controls/Button';
import { displayOrigin } from '../../core/address/display';
import type { PromptProps } from './promptProps';

/** A page's `alert`, `confirm`, `prompt` or plea to stay, under the name of the frame that raised it. */
export function ScriptDialog({ details, onAnswer }: PromptProps<'dialog'>): ReactElement {
    const { t } = useTranslation();
    const [text, setText] = useState(details.text);
    const { type, canSilence } = details;
    const site = displayOrigin(details.origin);
    const words =
        type === 'beforeunload'
            ? {
                  title: t('pageTools.dialog.leaveTitle', { site: site || t('pageTools.dialog.thisPage') }),
                  message: t('pageTools.dialog.leaveHint'),
                  yes: t('pageTools.dialog.leave'),
                  no: t('pageTools.dialog.stay'),
              }
            : {
                  title: site ? t('pageTools.dialog.title', { site }) : t('pageTools.dialog.titleOfFrame'),
                  message: details.message,
                  yes: t('pageTools.dialog.ok'),
                  no: t('common.cancel'),
              };

    const yes: ButtonProps = { label: words.yes, onPress: () => onAnswer({ text }) };
    const no: ButtonProps[] =
        type === 'alert' ? [] : [{ label: words.no, kind: 'outlined', onPress: () => onAnswer(null) }];
    const silence: ButtonProps = {
        label: t('pageTools.dialog.silence'),
        kind: 'plain',
        onPress: () => onAnswer('silence'),
    };
    return (
        <Dialog
            title={words.title}
            actions={canSilence ? [yes, ...no, silence] : [...no, yes]}
            onClose={() => onAnswer(null)}>
            {/* A long message must not push the way out off the screen. */}
            <ScrollView tabIndex={0} nestedScrollEnabled style={styles.message}>
                <Text selectable tone="muted">
                    {words.message}
                </Text>
            </ScrollView>
            {type === 'prompt' && (
                <Field
                    autoFocus
                    selectTextOnFocus
                    autoCapitalize="none"
                    label={t('pageTools.dialog.answer')}
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={yes.onPress}
                />
            )}
        </Dialog>
    );
}

const styles = StyleSheet.create({
    message: { maxHeight: 220 },
});
