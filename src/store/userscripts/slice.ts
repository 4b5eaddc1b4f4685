import { combineReducers } from '@reduxjs/toolkit';
import type { ScriptHost } from '../../core/userscripts/hosts';
import type { Draft, Userscript } from '../../core/userscripts/script';
import type { ScriptErrors } from '../../runtime/userscripts';
import type { ScriptCommand } from '../../runtime/userscripts/api/commands';
import { createMirror } from '../mirror';

export const installed = createMirror<Userscript[]>('userscripts/installed', []);
export const review = createMirror<Draft | null>('userscripts/review', null);
export const commands = createMirror<ScriptCommand[]>('userscripts/commands', []);
export const errors = createMirror<ScriptErrors>('userscripts/errors', {});
export const hosts = createMirror<ScriptHost[]>('userscripts/hosts', []);

export const userscripts = combineReducers({
    installed: installed.reducer,
    review: review.reducer,
    commands: commands.reducer,
    errors: errors.reducer,
    hosts: hosts.reducer,
});
