import { useTranslation } from 'react-i18next';
import { useEnvironment } from '../../../hooks/useEnvironment';

/** Adds the list at an address. Gives what went wrong, in words, or null. */
export function useSubscribe(): (sourceUrl: string) => Promise<string | null> {
    const { t } = useTranslation();
    const { lists } = useEnvironment().runtime;
    return async sourceUrl => {
        const failure = await lists.subscribe(sourceUrl).catch(() => 'storage' as const);
        return failure && t(`blocker.failure.${failure}`);
    };
}
