import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceSheet, Field, Row, Rows } from '../../../components';
import { hostOf } from '../../../core/address/url';
import type { FormErrors, ModelForm } from '../../../core/assistant/model';
import { PROVIDER_IDS, type ProviderId, PROVIDERS } from '../../../core/assistant/providers';
import { Chip } from '../Chip';

interface ModelFieldsProps {
    form: ModelForm;
    errors: FormErrors;
    hasSavedKey: boolean;
    onChange(changes: Partial<ModelForm>): void;
}

const FIELD_LIMIT = 2000;

export function presetOf(provider: ProviderId): Omit<ModelForm, 'key' | 'label'> {
    const { baseUrls, modelNames } = PROVIDERS[provider];
    return { provider, baseUrl: baseUrls[0], modelName: modelNames[0] };
}

/** The fields of a model. Picking a provider fills in its address and a model name. */
export function ModelFields({ form, errors, hasSavedKey, onChange }: ModelFieldsProps): ReactElement {
    const { t } = useTranslation();
    const [isPicking, setPicking] = useState(false);
    const { name, baseUrls, modelNames } = PROVIDERS[form.provider];

    function propsOf(field: keyof FormErrors): ComponentProps<typeof Field> {
        const error = errors[field];
        return {
            label: t(`assistant.models.${field}`),
            value: form[field],
            error: error && t(`assistant.models.errors.${error}`),
            content: 'address',
            maxLength: FIELD_LIMIT,
            onChangeText: text => onChange({ [field]: text }),
        };
    }

    function offer(field: keyof FormErrors, values: string[]): ReactElement | null {
        return values.length < 2 ? null : (
            <View style={styles.offers}>
                {values.map(value => (
                    <Chip
                        key={value}
                        text={field === 'baseUrl' ? hostOf(value) : value}
                        isOn={form[field] === value}
                        onPress={() => onChange({ [field]: value })}
                    />
                ))}
            </View>
        );
    }

    return (
        <>
            <Rows>
                <Row
                    icon="assistant"
                    title={t('assistant.models.provider')}
                    detail={name}
                    onPress={() => setPicking(true)}
                />
            </Rows>
            <Field
                {...propsOf('key')}
                secureTextEntry
                keyboardType="default"
                autoComplete="off"
                placeholder={hasSavedKey ? t('assistant.models.keySaved') : undefined}
            />
            <Field {...propsOf('modelName')} />
            {offer('modelName', modelNames)}
            <Field {...propsOf('baseUrl')} />
            {offer('baseUrl', baseUrls)}
            <Field
                label={t('assistant.models.label')}
                value={form.label}
                maxLength={FIELD_LIMIT}
                onChangeText={label => onChange({ label })}
            />
            {isPicking && (
                <ChoiceSheet
                    title={t('assistant.models.provider')}
                    onClose={() => setPicking(false)}
                    choices={PROVIDER_IDS.map(id => ({
                        title: PROVIDERS[id].name,
                        checked: id === form.provider,
                        onPress: () => id !== form.provider && onChange(presetOf(id)),
                    }))}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    offers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: -6 },
});
