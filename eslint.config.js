const reactNative = require('@react-native/eslint-config/flat');

const SHARED_UI = ['components', 'theme', 'context', 'constants'];
const BELOW_STORE = ['runtime', 'storage', 'core', 'services', 'constants'];

/** Each folder of src/, and the others that it may import. */
const MAY_IMPORT = {
    navigation: ['screens', 'hooks', 'store', ...BELOW_STORE, ...SHARED_UI],
    screens: ['hooks', 'store', ...BELOW_STORE, ...SHARED_UI],
    hooks: ['store', ...BELOW_STORE, 'theme', 'context'],
    store: BELOW_STORE,
    runtime: [...BELOW_STORE, 'generated'],
    storage: ['core', 'services', 'constants'],
    core: [],
    components: SHARED_UI,
    context: ['theme'],
    theme: ['core'],
    constants: ['core'],
    locales: [],
    services: [],
    native: ['services'],
    page: ['core'],
    generated: [],
};

// These work in Chromium and Node, and are missing or wrong on the phone.
const ABSENT_ON_HERMES = ['URL', 'URLSearchParams', 'fetch', 'XMLHttpRequest', 'Blob', 'TextDecoder', 'crypto'];
const TIMERS = ['setTimeout', 'setInterval', 'setImmediate'];
const PHONE_ONLY = {
    name: 'react-native',
    importNames: ['Alert', 'BackHandler', 'AppState', 'Linking', 'Share'],
    message: 'Use the service for it.',
};
const ICON_BARREL = { name: 'lucide-react-native', message: 'Add the icon to constants/icons.ts.' };

function importRules(layer, allowed) {
    const barred = [...Object.keys(MAY_IMPORT), 'dev'].filter(other => other !== layer && !allowed.includes(other));
    const from = layer ? '(\\.\\./)+' : '(\\./src/|\\.\\.?/)';
    return {
        'no-restricted-imports': [
            'error',
            {
                paths: layer === 'native' ? [] : [PHONE_ONLY, ICON_BARREL],
                patterns: [{ regex: `^${from}(${barred.join('|')})(/|$)`, message: 'See docs/architecture.md.' }],
            },
        ],
    };
}

module.exports = [
    { ignores: ['.cache', '.dev-data', 'android', 'ios', 'src/generated', 'test-results'] },
    ...reactNative,
    { rules: { 'no-console': 'error', 'no-void': ['error', { allowAsStatement: true }] } },
    {
        files: ['App.tsx', '{src,dev,bench,scripts}/**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        },
    },
    ...Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
        files: [`src/${layer}/**/*.{ts,tsx}`],
        rules: importRules(layer, allowed),
    })),
    { files: ['App.tsx', 'src/*.ts'], rules: importRules('', ['navigation', 'locales', ...MAY_IMPORT.navigation]) },
    {
        files: ['App.tsx', 'src/**/*.{ts,tsx}'],
        ignores: ['src/native/**', 'src/page/**'],
        rules: {
            'no-restricted-globals': ['error', ...ABSENT_ON_HERMES],
            'no-restricted-properties': [
                'error',
                { object: 'Image', property: 'getSize', message: 'It refuses data URIs on Android. Use pictureSize.' },
            ],
        },
    },
    {
        files: ['src/{core,storage,runtime,store}/**/*.ts'],
        rules: { 'no-restricted-globals': ['error', ...ABSENT_ON_HERMES, ...TIMERS] },
    },
    // Request types are bit masks, and the index is a hash table.
    { files: ['src/core/filters/**/*.ts'], rules: { 'no-bitwise': 'off' } },
    // Tests show that these addresses never run.
    { files: ['{__tests__,e2e}/**'], rules: { 'no-script-url': 'off' } },
    // Command-line tools speak through the console.
    { files: ['{bench,scripts}/**/*.ts', 'dev/main.ts', '**/logger.ts'], rules: { 'no-console': 'off' } },
];
