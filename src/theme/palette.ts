import type { Accent } from '../core/settings';

export type Scheme = 'light' | 'dark';

/** The colours that text and icons come in. */
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'warning' | 'success';

export interface Theme extends Record<Tone | 'page' | 'card' | 'raised' | 'border' | 'scrim', string> {
    scheme: Scheme;
    /** What is typed under this theme is kept from the keyboard's memory. */
    isPrivate?: true;
}

const NEUTRALS: Record<Scheme, Omit<Theme, 'accent' | 'scheme'>> = {
    light: {
        page: '#F5F6F8',
        card: '#FFFFFF',
        raised: '#EEF0F3',
        border: '#E2E5EA',
        scrim: '#00000080',
        text: '#111316',
        muted: '#62676F',
        onAccent: '#FFFFFF',
        danger: '#BD282E',
        warning: '#8C5908',
        success: '#1A7246',
    },
    dark: {
        page: '#0B0C0E',
        card: '#141518',
        raised: '#1C1E22',
        border: '#272A30',
        scrim: '#000000A6',
        text: '#ECEDEF',
        muted: '#8B9099',
        onAccent: '#0B0C0E',
        danger: '#EE5D62',
        warning: '#E2A336',
        success: '#3DA66E',
    },
};

const ACCENT_COLORS: Record<Accent, Record<Scheme, string>> = {
    teal: { light: '#0C7368', dark: '#2AAE9F' },
    blue: { light: '#1F5FCC', dark: '#5B9BF8' },
    violet: { light: '#6B46CF', dark: '#A48BF5' },
    rose: { light: '#B82663', dark: '#F0729F' },
    orange: { light: '#A64809', dark: '#F08C4A' },
    slate: { light: '#3F4A5C', dark: '#A9B4C6' },
};

/** The same whatever the user's theme and accent, and like none of them. */
export const INCOGNITO_THEME: Theme = {
    ...NEUTRALS.dark,
    scheme: 'dark',
    isPrivate: true,
    page: '#1A1033',
    card: '#251848',
    raised: '#31215C',
    border: '#413070',
    text: '#F2EEFC',
    muted: '#B0A4D1',
    accent: '#C7B0FF',
    onAccent: '#1A1033',
    danger: '#FF8A8E',
    success: '#5CCB90',
};

export function accentColor(accent: Accent, scheme: Scheme): string {
    return ACCENT_COLORS[accent][scheme];
}

export function createTheme(scheme: Scheme, accent: Accent): Theme {
    return { ...NEUTRALS[scheme], scheme, accent: accentColor(accent, scheme) };
}

/** The soft ground on which a tone's own colour stays readable. */
export function tint(color: string): string {
    return `${color}1C`;
}
