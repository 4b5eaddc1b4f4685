import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { wireAssistant } from './assistant/wiring';
import { wireBlocker } from './blocker/wiring';
import { wireDiagnostics } from './diagnostics/wiring';
import { wireDownloads } from './downloads/wiring';
import { wireLibrary } from './library/wiring';
import { wireLock } from './lock/wiring';
import { reportFailure } from './notice/thunks';
import { wirePages } from './pages/wiring';
import { wirePageTools } from './pageTools/wiring';
import { wirePicker } from './picker/wiring';
import { wirePrivacy } from './privacy/wiring';
import { wireReader } from './reader/wiring';
import { reducer } from './reducer';
import { wireSettings } from './settings/wiring';
import { wireSync } from './sync/wiring';
import { wireTabs } from './tabs/wiring';
import type { Dispatch, Environment, State, Wiring } from './types';
import { wireUserscripts } from './userscripts/wiring';

export type AppStore = Store<State> & { dispatch: Dispatch };

export function createStore(environment: Environment): AppStore {
    const listeners = createListenerMiddleware<State, Dispatch>({
        onError: error => store.dispatch(reportFailure(error)),
    });
    const store: AppStore = configureStore({
        reducer,
        devTools: false,
        middleware: defaults =>
            // The two checks walk the whole state on each action, and page requests would wait for them.
            defaults({
                thunk: { extraArgument: environment },
                immutableCheck: false,
                serializableCheck: false,
            }).prepend(listeners.middleware),
    });

    const { dispatch, getState } = store;
    const wiring: Wiring = { ...environment, dispatch, getState, listen: listeners.startListening };
    wireAssistant(wiring);
    wireBlocker(wiring);
    wireDiagnostics(wiring);
    wireDownloads(wiring);
    wireLibrary(wiring);
    wireLock(wiring);
    wirePages(wiring);
    wirePageTools(wiring);
    wirePicker(wiring);
    wirePrivacy(wiring);
    wireReader(wiring);
    wireSettings(wiring);
    wireSync(wiring);
    wireTabs(wiring);
    wireUserscripts(wiring);
    return store;
}
