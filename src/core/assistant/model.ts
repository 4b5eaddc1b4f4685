import { isLocalHost, isWebUrl, originOf, parseUrl } from '../address/url';
import type { ProviderId } from './providers';

export interface AiModel {
    id: string;
    provider: ProviderId;
    baseUrl: string;
    modelName: string;
    /** May be empty. */
    label: string;
    /** The name of its key in secure storage. */
    keyRef: string;
}

/** What the user types. An empty key stands for the saved one. */
export interface ModelForm extends Omit<AiModel, 'id' | 'keyRef'> {
    key: string;
}

export interface FormErrors {
    baseUrl?: 'notAnAddress' | 'notSecure';
    key?: 'noKey' | 'notAKey' | 'keyOfOtherAddress';
    modelName?: 'noModelName';
}

/** People paste the whole address of a call as often as its base. */
const CALL_PATH = /(\/chat\/completions|\/messages|\/models)?\/*$/;

export function labelOf(model: AiModel): string {
    return model.label || model.modelName;
}

/** Tidies a form and checks it. A saved key is never carried over to another origin. */
export function checkForm(typed: ModelForm, saved?: AiModel): { form: ModelForm; errors: FormErrors } {
    const address = typed.baseUrl.trim();
    const url = parseUrl(address.includes('://') ? address : `https://${address}`);
    const form = {
        provider: typed.provider,
        baseUrl: url ? url.origin + url.pathname.replace(CALL_PATH, '') : '',
        modelName: typed.modelName.trim(),
        label: typed.label.trim(),
        key: typed.key.trim().replace(/^Bearer\s+/i, ''),
    };
    const errors: FormErrors = {};
    if (!url || !isWebUrl(url.href) || url.username || url.password || url.search) {
        errors.baseUrl = 'notAnAddress';
    } else if (url.protocol === 'http:' && !isLocalHost(url.hostname)) {
        errors.baseUrl = 'notSecure';
    }
    if (/[^!-~]/.test(form.key)) {
        errors.key = 'notAKey';
    } else if (form.key === '' && !saved) {
        errors.key = 'noKey';
    } else if (form.key === '' && saved && originOf(saved.baseUrl) !== originOf(form.baseUrl)) {
        errors.key = 'keyOfOtherAddress';
    }
    if (form.modelName === '') {
        errors.modelName = 'noModelName';
    }
    return { form, errors };
}
