const { transform } = require('jest-expo/jest-preset');

// Packages that publish only ES modules, JSX or Flow, as name prefixes.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'kdbush',
  'react-error-boundary',
  'standard-navigation',
  'supercluster',
];

process.env.EXPO_PUBLIC_API_URL = 'https://coincide.example';

function createProject(platform, testPattern) {
  // The platform presets omit the Babel preset, which the base preset supplies.
  const [transformer, babelOptions] = transform['\\.[jt]sx?$'];
  // Tests run the React Compiler's output, as the phone does.
  const caller = { ...babelOptions.caller, platform };
  const sourceTransform = [
    transformer,
    { ...babelOptions, caller: { ...caller, supportsReactCompiler: true } },
  ];
  const packageTransform = [transformer, { ...babelOptions, caller }];
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: [testPattern],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transform: { '/node_modules/.+\\.(mjs|[jt]sx?)$': packageTransform, '\\.tsx?$': sourceTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', '**/__tests__/**/*.test.ts?(x)'),
    createProject('android', '**/__tests__/entryPoint.test.tsx'),
  ],
};
