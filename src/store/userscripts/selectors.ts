import type { Userscript } from '../../core/userscripts/script';
import type { State } from '../types';

export function selectScript(state: State, id: string | undefined): Userscript | undefined {
    return state.userscripts.installed.find(script => script.id === id);
}
