const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const DEV = {
  regex: '(^|/)(dev|tests|bench)/',
  message: 'Production code must not import dev/, tests/ or bench/.',
};
const ADAPTERS = {
  regex: '/services/(firebase|native)/|^firebase(/|$)',
  message: 'Only entry points import adapters; use the Services interfaces.',
};
const NAVIGATORS = {
  regex: '\\./navigation/[A-Z]',
  caseSensitive: true,
  message: 'Screens must not import navigators.',
};
const SCREENS = {
  regex: '/screens/',
  message: 'Only src/navigation imports screens.',
};
const USER_INTERFACE = {
  regex: '/(components|hooks|theme)/',
  message: 'This layer must not import components, hooks or the theme.',
};
const REACT = {
  regex: '^@?react(-native|-navigation|/|$)',
  allowTypeImports: true,
  message: 'This layer must not import React or React Native.',
};
const STATE = {
  regex: '/state/',
  message: 'Services must not import the store.',
};
const APP = {
  regex: '\\./src/',
  message: 'Shared logic belongs in domain/, not src/.',
};
const SERVER = {
  regex: '\\./(admin|functions)/|^firebase-(admin|functions)',
  message: 'This layer must not import server code.',
};

function includeMtsFiles(config) {
  return config.files?.includes('**/*.ts')
    ? {...config, files: [...config.files, '**/*.mts']}
    : config;
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'functions/lib/',
      '.dev/',
      '**/build/',
      'coverage/',
      'playwright-report/',
      'test-results/',
    ],
  },
  ...reactNativeConfig.map(includeMtsFiles),
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', {max: 250, skipBlankLines: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': [
        'error',
        {assertionStyle: 'never'},
      ],
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports'},
      ],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    rules: {
      'jest/expect-expect': [
        'error',
        {assertFunctionNames: ['expect*', 'assert*', 'fc.assert']},
      ],
    },
  },
  restrictImports(['index.js', 'src/services/**'], [DEV, SERVER, SCREENS]),
  restrictImports(
    ['src/*.{ts,tsx}', 'src/navigation/**'],
    [DEV, SERVER, ADAPTERS],
  ),
  restrictImports(['src/screens/**'], [DEV, SERVER, ADAPTERS, NAVIGATORS]),
  restrictImports(
    ['src/{components,hooks,theme}/**'],
    [DEV, SERVER, ADAPTERS, NAVIGATORS, SCREENS],
  ),
  restrictImports(
    ['src/state/**'],
    [DEV, SERVER, ADAPTERS, NAVIGATORS, SCREENS, USER_INTERFACE, REACT],
  ),
  restrictImports(['src/services/**'], [DEV, SERVER, SCREENS, STATE]),
  restrictImports(['domain/**'], [DEV, SERVER, ADAPTERS, APP, REACT]),
  restrictImports(['admin/**', 'functions/src/**'], [DEV, APP, REACT]),
];
