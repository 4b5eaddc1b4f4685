import type { TFunction } from 'i18next';
import { withoutHash } from '../../core/address/url';
import { decodeText } from '../../core/decodeText';
import { addedReach } from '../../core/userscripts/reach';
import { type Draft, draftOf, SCRIPT_SIZE_LIMIT, ScriptRefusal, type Userscript } from '../../core/userscripts/script';
import { runInSlices } from '../../runtime/slices';
import { fetchSource } from '../../runtime/userscripts/fetching';
import type { VersionRole } from '../../storage/userscripts';
import { notice } from '../notice/slice';
import { reportFailure } from '../notice/thunks';
import type { Thunk } from '../types';

export function explain({ reason, url }: ScriptRefusal, t: TFunction): string {
    const why = t(`userscripts.refusal.${reason}`);
    return url === null ? why : t('userscripts.refusal.ofRequired', { url: withoutHash(url).slice(0, 200), why });
}

/** Like `attempt`, but a refusal is given back in words, for showing where the user is looking. */
export function orRefusal(action: Thunk<Promise<void>>): Thunk<Promise<string | boolean>> {
    return async (dispatch, _, { t }) => {
        try {
            await dispatch(action);
            return true;
        } catch (error) {
            if (error instanceof ScriptRefusal) {
                return explain(error, t);
            }
            dispatch(reportFailure(error));
            return false;
        }
    };
}

/** Like `attempt`, with a notice that gives the reason for a refusal. */
export function noticingRefusal(action: Thunk<Promise<void>>): Thunk<Promise<void>> {
    return async dispatch => {
        const outcome = await dispatch(orRefusal(action));
        if (typeof outcome === 'string') {
            dispatch(notice.actions.shown({ text: outcome }));
        }
    };
}

export function reviewFromUrl(url: string): Thunk<Promise<void>> {
    return async (_, __, { runtime, services }) =>
        runtime.userscripts.review.set(draftOf(await fetchSource(services, { url }), withoutHash(url)));
}

export function reviewFromFile(): Thunk<Promise<void>> {
    return async (_, __, { runtime, services }) => {
        const file = await services.documents.pick(SCRIPT_SIZE_LIMIT);
        if (file === 'tooLarge') {
            throw new ScriptRefusal(file);
        }
        if (file !== 'cancelled') {
            runtime.userscripts.review.set(draftOf(await runInSlices(decodeText(file.base64), services), null));
        }
    };
}

/** Puts up the update that was found, or the version before this one. */
export function reviewKept(script: Userscript, role: VersionRole): Thunk<Promise<void>> {
    return async (_, __, { runtime: { userscripts } }) =>
        userscripts.review.set((await userscripts.installed.keptDraft(script, role)) ?? null);
}

export function install(draft: Draft): Thunk<Promise<void>> {
    return async (dispatch, _, { runtime, t }) => {
        await runtime.userscripts.installed.install(draft);
        dispatch(notice.actions.shown({ text: t('userscripts.saved', { name: draft.header.name }) }));
    };
}

/** The user's own edit needs no review, unless the script is new or asks for more than it did. */
export function saveEdit(source: string, script: Userscript | undefined): Thunk<Promise<void>> {
    return async (dispatch, _, { runtime }) => {
        const draft = { ...draftOf(source, script?.installUrl ?? null), scriptId: script?.id };
        if (script?.confirmed && !addedReach(script, draft)) {
            await dispatch(install(draft));
        } else {
            runtime.userscripts.review.set(draft);
        }
    };
}

/** Checks one script, or all if none is named, and says how that went. */
export function checkForUpdates(scriptId?: string): Thunk<Promise<void>> {
    return async (dispatch, _, { runtime, t }) => {
        const checked = await runtime.userscripts.updates.check(({ id }) => id === (scriptId ?? id));
        const found = checked.filter(script => script.offeredVersion !== null).length;
        const failed = checked.filter(script => script.checkFailed).length;
        const news = [
            found > 0 && t('userscripts.check.found', { count: found }),
            failed > 0 && t('userscripts.check.failed', { count: failed }),
        ];
        const otherwise = t(checked.length > 0 ? 'userscripts.check.none' : 'userscripts.check.nothingToCheck');
        dispatch(notice.actions.shown({ text: news.filter(Boolean).join(' ') || otherwise }));
    };
}
