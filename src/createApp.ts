import type { i18n as I18n } from 'i18next';
import { DEFAULTS, type Defaults } from './constants/defaults';
import { createI18n } from './locales';
import { createRuntime, type Runtime } from './runtime';
import { overseen } from './runtime/overseen';
import type { Services } from './services';
import { createStorage } from './storage';
import { type AppStore, createStore } from './store';
import { start } from './store/launch/thunks';
import type { Environment } from './store/types';

export interface WinnowApp extends Environment {
    store: AppStore;
    i18n: I18n;
    /** Settles when the app has started and caught up with its lists. It never rejects. */
    started: Promise<void>;
}

/** Builds and starts the app. Each entry point calls this once; it runs with no screen mounted. */
export function createApp(given: Services, defaults: Defaults = DEFAULTS): WinnowApp {
    const i18n = createI18n();
    const services = overseen(given, () => runtime);
    const storage = createStorage(services);
    const runtime: Runtime = createRuntime(services, storage, defaults);
    const environment = { services, storage, runtime, t: i18n.getFixedT(null, 'translation') };
    const store = createStore(environment);
    return { ...environment, store, i18n, started: store.dispatch(start()) };
}
