import { createInstance, type i18n as I18n } from 'i18next';
import app from '../../app.json';
import { en } from './en';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export function createI18n(): I18n {
    const i18n = createInstance();
    void i18n.init({
        lng: 'en',
        initAsync: false,
        resources: { en: { translation: en } },
        // Text goes into native views, where there is no markup to escape.
        interpolation: { escapeValue: false, defaultVariables: { app: app.displayName } },
    });
    return i18n;
}
