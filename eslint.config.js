import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const APP = 'applications/mobile';
const RESOLVER = `${import.meta.dirname}/scripts/eslint-resolver.cjs`;
const features = readdirSync(new URL(`${APP}/src/features`, import.meta.url));
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const FEATURE_INSIDES = { group: ['@features/*/*'], message: 'Reach a feature through its index file.' };
const BACKEND = { group: ['@drug-directory/backend/*'], message: 'The app reaches the server over HTTP.' };
const SLOW_ELEMENTS = {
  group: ['react-native'],
  importNames: ['View', 'Pressable', 'Text'],
  message: 'Take it from @shared/components.',
};
const TESTS = ['**/*.test.{js,jsx}', '**/testing/**'];

export default [
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  ...expo,
  {
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.jsx'] }, [RESOLVER]: {} },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: [`${APP}/{app,src}/**`, 'packages/core/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['packages/core/**'],
    ignores: TESTS,
    rules: forbid({
      regex: '^(node:|react|expo|axios|fastify|kysely|@drug-directory/)',
      message: 'Core runs on the phone and the server, and knows no React, HTTP or SQL.',
    }),
  },
  {
    files: ['packages/core/**', `${APP}/{app,src}/**`],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'localeCompare'].map((property) => ({
          property,
          message: 'Hermes lacks it, or is very slow at it.',
        })),
      ],
    },
  },
  { files: [`${APP}/{app,src}/**`], ignores: TESTS, rules: forbid(FEATURE_INSIDES, BACKEND) },
  { files: [`${APP}/src/features/**`], ignores: TESTS, rules: forbid(FEATURE_INSIDES, BACKEND, SLOW_ELEMENTS) },
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'backend', from: 'applications' },
            { target: `${APP}/src`, from: `${APP}/app` },
            { target: `${APP}/src/shared`, from: `${APP}/src/features` },
            ...features.map((feature) => ({
              target: `${APP}/src/features/${feature}`,
              from: `${APP}/src/features`,
              except: [feature, ...features.map((other) => `${other}/index.js`)],
            })),
          ],
        },
      ],
    },
  },
];
