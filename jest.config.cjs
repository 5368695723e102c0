// Libraries that ship untranspiled source or ES modules only.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@react-three',
  '@expo',
  '@kayahr',
  'expo',
  '@gorhom',
  '@dr.pogodin',
  '@dariyd',
  'lucide-react-native',
  'clipper2-ts',
  'country-to-currency',
  'flatbush',
  'flatqueue',
  'three',
  'standard-navigation',
];

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const APP_SCRIPT_PATTERN = '^(?!.*/node_modules/).*/(src/.*|App)\\.js$';

const createPlatformProject = platform => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = transform[SCRIPT_PATTERN];
  // Metro sets this from `experiments.reactCompiler` in app.json.
  const caller = { ...options.caller, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [
      '<rootDir>/test/native/*.test.js',
      `<rootDir>/test/native/{services,${platform}Only}/*.test.js`,
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native/setup.js'],
    transform: {
      [APP_SCRIPT_PATTERN]: [transformer, { ...options, caller }],
      '\\.mjs$': [transformer, options],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    ],
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      '^@react-three/fiber$': '@react-three/fiber/native',
      // As in metro.config.cjs.
      '^three$': '<rootDir>/node_modules/three/build/three.module.js',
    },
  };
};

module.exports = {
  projects: ['android', 'ios'].map(createPlatformProject),
  // With an empty cache, the first test of a lazy screen waits for Babel to transform three.
  testTimeout: 300_000,
};
