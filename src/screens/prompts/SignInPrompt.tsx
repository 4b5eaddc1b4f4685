import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Dialog, Field, Text } from '../../components';
import { readableHost } from '../../core/address/display';
import type { PromptProps } from './promptProps';

/** Asks for the name and password that a server demands. */
export function SignInPrompt({ details, onAnswer }: PromptProps<'signIn'>): ReactElement {
    const { t } = useTranslation();
    const { host, realm, isEncrypted, refusedUser } = details;
    const [user, setUser] = useState(refusedUser ?? '');
    const [password, setPassword] = useState('');
    const passwordField = useRef<TextInput>(null);
    const submit = (): void => onAnswer({ user, password });
    return (
        <Dialog
            title={t('pageTools.signIn.title', { site: readableHost(host) })}
            message={realm && t('pageTools.signIn.realm', { realm })}
            onClose={() => onAnswer(null)}
            cancellable
            actions={[{ label: t('pageTools.signIn.submit'), onPress: submit }]}>
            {!isEncrypted && (
                <Text size="small" tone="warning">
                    {t('pageTools.signIn.unencrypted')}
                </Text>
            )}
            <Field
                autoFocus
                label={t('pageTools.signIn.user')}
                content="address"
                keyboardType="default"
                autoComplete="username"
                enterKeyHint="next"
                submitBehavior="submit"
                value={user}
                onChangeText={setUser}
                onSubmitEditing={() => passwordField.current?.focus()}
            />
            <Field
                ref={passwordField}
                secureTextEntry
                label={t('pageTools.signIn.password')}
                content="code"
                autoComplete="current-password"
                enterKeyHint="go"
                value={password}
                error={refusedUser === null ? null : t('pageTools.signIn.refused')}
                onChangeText={setPassword}
                onSubmitEditing={submit}
            />
        </Dialog>
    );
}
