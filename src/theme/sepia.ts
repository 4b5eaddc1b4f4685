import { createTheme, type Theme } from './palette';

/** The reader's paper-coloured theme. */
export const SEPIA_THEME: Theme = {
    ...createTheme('light', 'orange'),
    page: '#F8F1E1',
    card: '#FDF9EF',
    raised: '#F1E8D4',
    border: '#E2D6BC',
    text: '#3A2E1F',
    muted: '#6E5F49',
    accent: '#8F4210',
};
