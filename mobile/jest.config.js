const ES_MODULE_PACKAGES = [
  'lucide-react-native',
  '@native-html',
  'stringify-entities',
  'character-entities',
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  const [babelTransformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const transformer = [babelTransformer, { ...babelOptions, presets: ['babel-preset-expo'] }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    // expo-router's testing library installs Reanimated's mock, which lacks useReducedMotion.
    moduleNameMapper: { '^react-native-reanimated/mock$': '<rootDir>/tests/support/reanimated.js' },
  };
}

module.exports = {
  // A file's first render also compiles the app, which takes minutes on a cold cache and a busy CPU.
  testTimeout: 300_000,
  maxWorkers: 2,
  // Each screen test file leaves its module registry in the worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('android', ['<rootDir>/tests/**/*.test.js?(x)']),
    createProject('ios', [
      '<rootDir>/tests/routes.test.jsx',
      '<rootDir>/tests/services/*.test.js?(x)',
    ]),
  ],
};
