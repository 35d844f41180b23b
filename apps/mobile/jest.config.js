/** Packages that are published as ES modules or as untranspiled source. */
const TRANSFORMED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    'uuid',
    'color',
    'd3-',
    'internmap',
    'react-error-boundary',
];

module.exports = {
    testTimeout: 120_000,
    maxWorkers: 2,
    globalSetup: require.resolve('./src/testing/global-setup.js'),
    globalTeardown: require.resolve('./src/testing/global-teardown.js'),
    projects: ['ios', 'android'].map((platform) => ({
        displayName: platform,
        preset: `jest-expo/${platform}`,
        rootDir: __dirname,
        // Files named `.test.ts` need no React Native and run under Vitest.
        testMatch: ['<rootDir>/src/**/*.test.tsx'],
        transform: { '\\.mjs$': 'babel-jest' },
        transformIgnorePatterns: [
            `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
        ],
    })),
};
