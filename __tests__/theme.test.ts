import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { ACCENTS } from '../src/core/settings';
import { createTheme, INCOGNITO_THEME, tint } from '../src/theme/palette';
import { SEPIA_THEME } from '../src/theme/sepia';

extend([a11y]);

function over(ground, veil) {
    const [below, above] = [colord(ground).toRgb(), colord(veil).toRgb()];
    return Object.fromEntries(['r', 'g', 'b'].map(part => [part, above[part] * above.a + below[part] * (1 - above.a)]));
}

const CHOSEN_THEMES = ['light', 'dark'].flatMap(scheme =>
    ACCENTS.map(accent => [`${scheme} with ${accent}`, createTheme(scheme, accent)]),
);

const FIXED_THEMES = Object.entries({ incognito: INCOGNITO_THEME, sepia: SEPIA_THEME });

test.each([...CHOSEN_THEMES, ...FIXED_THEMES])('%s keeps all text at 4.5:1', (_, theme) => {
    const tinted = ['accent', 'danger', 'warning', 'success'];
    const pairs = [
        ['onAccent', theme.accent],
        ...['text', 'muted', ...tinted].flatMap(tone =>
            [theme.page, theme.card, theme.raised].map(ground => [tone, ground]),
        ),
        ...tinted.map(tone => [tone, over(theme.card, tint(theme[tone]))]),
    ];
    expect(pairs.filter(([tone, ground]) => colord(theme[tone]).contrast(ground) < 4.5)).toEqual([]);
});
