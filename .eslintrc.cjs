/** Forbids each layer to import from the layers listed before it. */
const createLayerZones = layers =>
  layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
  }));

const IMPORT_ZONES = [
  ...createLayerZones([
    ['./src/navigation'],
    ['./src/screens'],
    ['./src/components', './src/hooks'],
    ['./src/stores'],
    ['./src/services'],
    ['./src/domain'],
    ['./src/constants', './src/locales', './src/utils'],
  ]),
  ...createLayerZones([
    ['./src/domain/plan'],
    ['./src/domain/building'],
    ['./src/domain/geometry'],
  ]),
  {
    target: [
      './src',
      './web',
      './server',
      './App.js',
      './index.js',
      './index.web.js',
    ],
    from: ['./dev', './test'],
  },
];

const UI_LIBRARIES = [
  'react',
  'react-*',
  'expo',
  'expo-*',
  '@react-*/*',
  'zustand',
  'node:*',
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  parserOptions: { ecmaVersion: 'latest' },
  env: { es2022: true, 'shared-node-browser': true },
  ignorePatterns: ['dist/', 'android/', 'ios/', 'web/public/pdfjs/', '!.*.cjs'],
  rules: {
    'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    'no-bitwise': 'off',
    'no-console': 'error',
    // The React Compiler would cache what an impure render reads.
    'react-hooks/globals': 'error',
    'react-hooks/purity': 'error',
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    {
      files: ['src/**'],
      rules: { 'no-restricted-imports': ['error', 'clipper2-ts'] },
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [...UI_LIBRARIES, 'clipper2-ts'] },
        ],
      },
    },
    {
      files: ['src/domain/geometry/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: UI_LIBRARIES }] },
    },
    {
      files: ['web/**', 'src/services/web/**', '*.web.js', 'dev/**', 'test/**'],
      env: { browser: true },
    },
    {
      files: ['*.cjs', 'server/**', 'web/tooling/**', 'dev/**', 'test/**'],
      env: { node: true },
      rules: { 'no-console': 'off' },
    },
  ],
};
