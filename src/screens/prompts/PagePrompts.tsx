import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import type { Prompt, PromptKind } from '../../runtime/prompts';
import { selectPrompt } from '../../store/pages/selectors';
import { SubscribePrompt } from '../blocker/lists/SubscribePrompt';
import { ResendFormPrompt } from '../downloads/ResendFormPrompt';
import { ScriptHostPrompt } from '../userscripts/ScriptHostPrompt';
import { LongPressSheet } from './LongPressSheet';
import { OpenAppPrompt } from './OpenAppPrompt';
import { PermissionPrompt, SystemDeniedPrompt } from './PermissionPrompts';
import type { PromptProps } from './promptProps';
import { ScriptDialog } from './ScriptDialog';
import { SignInPrompt } from './SignInPrompt';

function InView({ onAnswer }: PromptProps<'inView'>): null {
    useEffect(() => onAnswer(true), [onAnswer]);
    return null;
}

const DIALOGS: { [Kind in PromptKind]: () => ComponentType<PromptProps<Kind>> } = {
    dialog: () => ScriptDialog,
    inView: () => InView,
    longPress: () => LongPressSheet,
    openApp: () => OpenAppPrompt,
    permission: () => PermissionPrompt,
    resendForm: () => ResendFormPrompt,
    scriptHost: () => ScriptHostPrompt,
    signIn: () => SignInPrompt,
    subscribe: () => SubscribePrompt,
    systemDenied: () => SystemDeniedPrompt,
};

function Question<Kind extends PromptKind>({ prompt }: { prompt: Prompt<Kind> }): ReactElement {
    const { prompts } = useEnvironment().runtime;
    const Dialog: ComponentType<PromptProps<Kind>> = DIALOGS[prompt.kind]();
    return <Dialog details={prompt.details} onAnswer={answer => prompts.answer(prompt, answer)} />;
}

/** The oldest question that the page in view has for the user. */
export function PagePrompts(): ReactElement | null {
    const prompt = useAppSelector(selectPrompt);
    return useIsFocused() && prompt ? <Question key={prompt.id} prompt={prompt} /> : null;
}
