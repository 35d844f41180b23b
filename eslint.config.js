const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.*', '**/testing/**', 'e2e/**'];
const DEV_IMPORTS = {
    regex: '^@marva/dev|(^|/)(dev|testing)/',
    message: 'Only tests import dev/ and testing/.',
};
const REACT_IMPORTS = '^(react|react-native.*|expo.*)$';

/** Forbids, in `files`, the imports that match `regex`. */
function restrictImports(files, regex, message) {
    return {
        files,
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [DEV_IMPORTS, { regex, message }] },
            ],
        },
    };
}

module.exports = defineConfig([
    globalIgnores([
        '**/dist/',
        '**/.expo/',
        '**/android/',
        '**/ios/',
        'test-results/',
    ]),
    expoConfig,
    prettierConfig,
    {
        rules: {
            eqeqeq: 'error',
            'react/self-closing-comp': 'error',
            // The type checker covers these, much faster.
            'import/namespace': 'off',
            'import/default': 'off',
            'import/export': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/no-unresolved': 'off',
        },
    },
    {
        // Metro inlines environment variables in app code only.
        ignores: ['apps/mobile/**', 'dev/app/**'],
        rules: {
            'expo/no-env-var-destructuring': 'off',
            'expo/no-dynamic-env-var': 'off',
        },
    },
    { files: ['**/*.js'], languageOptions: { globals: globals.node } },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/consistent-type-imports': [
                'error',
                { fixStyle: 'inline-type-imports' },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-unused-vars': [
                'error',
                { argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
            ],
        },
    },
    {
        files: ['{apps,packages,dev}/**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    {
        files: ['{apps,packages}/**'],
        ignores: ['apps/server/src/process.ts', 'apps/server/src/cli/**'],
        rules: { 'no-console': 'error' },
    },
    {
        files: ['packages/domain/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
                    message:
                        'The domain package is deterministic: take `now` as a parameter.',
                },
            ],
        },
    },
    restrictImports(
        ['packages/domain/**'],
        `^node:|^@marva/|${REACT_IMPORTS}`,
        'The domain package has no I/O and no React.',
    ),
    restrictImports(
        ['apps/server/**'],
        '^@marva/mobile|/mobile/',
        'The server does not import the app.',
    ),
    restrictImports(
        ['apps/server/src/{sync,db,http}/**'],
        '^@marva/mobile|/(mobile|modules)/',
        'Imports run from modules to sync, http and db.',
    ),
    restrictImports(
        ['apps/mobile/**'],
        '^@marva/server|/server/',
        'The app does not import the server.',
    ),
    restrictImports(
        ['apps/mobile/src/{screens,components}/**'],
        '^@marva/server|^(\\.\\./){2,}(api|sync)/|^axios$',
        'Screens reach the network through features/.',
    ),
    restrictImports(
        ['apps/mobile/src/features/**'],
        '^@marva/server|/screens/',
        'Imports run from screens to features.',
    ),
    restrictImports(
        ['apps/mobile/src/{sync,api}/**'],
        `^@marva/server|/(screens|features|components)/|${REACT_IMPORTS}`,
        'sync/ and api/ have no React and do not import features.',
    ),
]);
