const reactNativeConfig = require('@react-native/eslint-config/flat');

const TESTS = ['**/__tests__/**'];

const unshippedCode = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'Shipped code must not import from dev/, test/ or bench/.',
};
const serverCode = {
  regex: '^(@traction/server|(\\.\\./)+server/|node:)',
  message: 'Code that runs on Hermes must not import server code or Node built-ins.',
};
const appCode = {
  regex: '^(react|(\\.\\./)+src/)',
  message: 'core/ and server/ must not import app code.',
};
const nativeAdapters = {
  regex: '^(\\.\\.?/)+native/',
  message: 'Only the phone entry imports src/native/. Use an interface from src/services/.',
};

function restrictImports(files, patterns) {
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = [
  { ignores: ['android/', 'ios/', '**/.cache/', '.data/', '*/out/'] },
  // The Flow plugin does not load on ESLint 9, and the project has no Flow code.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-bitwise': 'off',
      'no-void': 'off',
    },
  },
  restrictImports(['index.js', 'App.tsx'], [unshippedCode, serverCode]),
  restrictImports(['src/**'], [unshippedCode, serverCode, nativeAdapters]),
  restrictImports(['core/**'], [unshippedCode, serverCode, appCode]),
  restrictImports(['server/**'], [unshippedCode, appCode]),
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i], TemplateElement[value.raw=/#[0-9a-f]{3,8}\\b|rgba?\\(/i]',
          message: 'Color literals belong in src/theme/.',
        },
        {
          selector: [
            'JSXElement[openingElement.name.name!=/Text$/] > JSXText[value=/\\S/]',
            'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal',
            'JSXFragment > JSXExpressionContainer > Literal',
          ].join(', '),
          message: 'A string outside <Text> renders in a browser and is an error on a phone.',
        },
      ],
    },
  },
];
