import type { Wiring } from '../types';
import { settings, sites } from './slice';

export function wireSettings({ runtime, dispatch }: Wiring): void {
    settings.follow(runtime.settings, dispatch);
    sites.follow(runtime.sites, dispatch);
}
