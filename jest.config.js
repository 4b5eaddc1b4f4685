const ES_MODULES_ONLY = [
    'image-dimensions',
    'markdown-parser',
    'mime',
    'pretty-bytes',
    '@exodus',
    '@noble',
    'css-what',
    'entities',
    'nanoevents',
    'qr/',
];
const NEED_BABEL = [
    ...ES_MODULES_ONLY,
    '[^/]*react-native',
    '@react-navigation',
    '@gorhom',
    '@shopify',
    'immer',
    'react-redux',
];

const shared = {
    cacheDirectory: '<rootDir>/.cache/jest',
    transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${NEED_BABEL.join('|')})`],
};

module.exports = {
    testTimeout: 120_000,
    projects: [
        {
            ...shared,
            displayName: 'logic',
            testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
            testPathIgnorePatterns: ['/__tests__/platforms/'],
        },
        {
            ...shared,
            displayName: 'phone',
            preset: '@react-native/jest-preset',
            transform: { '\\.(m?js|tsx?)$': '<rootDir>/__tests__/support/likeMetro.js' },
            resolver: 'react-native-reanimated/jest/resolver.js',
            testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
            setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/__tests__/support/libraryMocks.ts'],
            moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
        },
        // These need kotlinc, ktlint and WebKitGTK, which .ci/run installs.
        { ...shared, displayName: 'platforms', testMatch: ['<rootDir>/__tests__/platforms/*.test.ts'] },
    ],
};
