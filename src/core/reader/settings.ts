import * as v from 'valibot';

export const READER_THEMES = ['app', 'light', 'sepia', 'dark'] as const;
export const READER_FACES = ['serif', 'sans'] as const;
export const READER_SIZES = [14, 16, 18, 20, 22, 25, 28, 32];
export const SPEECH_SPEEDS = [0.75, 1, 1.25, 1.5, 1.75, 2];

export const READER_SETTINGS = {
    readerTheme: v.picklist(READER_THEMES),
    readerFace: v.picklist(READER_FACES),
    readerSize: v.picklist(READER_SIZES),
    speechSpeed: v.picklist(SPEECH_SPEEDS),
};
