import { useTranslation } from 'react-i18next';
import { BUILT_IN_PROMPTS, isBuiltIn, type SystemPrompt } from '../../../core/assistant/prompts';
import { useAppSelector } from '../../../hooks/useStore';

/** The built-in prompts, then the user's own. */
export function usePrompts(): SystemPrompt[] {
    const { t } = useTranslation();
    const own = useAppSelector(state => state.assistant.prompts);
    const builtIn = Object.keys(BUILT_IN_PROMPTS)
        .filter(isBuiltIn)
        .map(id => ({ id, name: t(`assistant.prompts.names.${id}`), systemText: BUILT_IN_PROMPTS[id] }));
    return [...builtIn, ...own];
}
