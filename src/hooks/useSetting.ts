import type { Settings } from '../core/settings';
import { useEnvironment } from './useEnvironment';
import { useAppSelector, useAttempt } from './useStore';

/** One setting, and a setter that gives whether the change was stored. */
export function useSetting<Key extends keyof Settings>(
    key: Key,
): [Settings[Key], (value: Settings[Key]) => Promise<boolean>] {
    const { runtime } = useEnvironment();
    const attempt = useAttempt();
    const current = useAppSelector(state => state.settings[key]);
    return [current, value => attempt(() => runtime.settings.change({ [key]: value }))];
}
