const preset = require('jest-expo/jest-preset');

const SOURCE = '\\.[jt]sx?$';
const ESM_PACKAGES = ['@maplibre', 'rettime', 'until-async', '@open-draft', 'three/examples'];
const aliases = {
  '^@(core|data|state|features|ui|lib)/(.*)$': '<rootDir>/src/$1/$2',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

function appOn(platform, displayName, tests) {
  // The preset for one platform expects a Babel config, so it borrows the general one's options.
  const [, options] = preset.transform[SOURCE];
  const caller = { ...options.caller, platform };
  // Metro handles `import()` itself, and Jest cannot.
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  const babel = ['babel-jest', { ...options, caller, plugins }];
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${tests}`],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...aliases,
      '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupApp.js'],
    transform: { [SOURCE]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${ESM_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  testTimeout: 60000,
  collectCoverageFrom: ['src/core/**/*.ts', '!**/*.d.ts'],
  // Measure with the core project alone: the two compile differently, so their counts don't merge.
  coverageReporters: ['text-summary'],
  coverageThreshold: { global: { lines: 90, statements: 90, functions: 90, branches: 75 } },
  projects: [
    {
      // Pure code and scripts run without React Native's mocks, which take seconds to load.
      displayName: 'core',
      testEnvironment: 'node',
      // Looking up Math through Jest's sandbox slows numeric code several times over.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/(src/core|scripts)/**/*.test.ts'],
      moduleNameMapper: aliases,
      transform: { '\\.m?[jt]s$': '<rootDir>/test/esbuildTransform.js' },
      transformIgnorePatterns: [
        'node_modules/(?!(geokdbush|kdbush|tinyqueue|flatqueue|quick-lru)/)',
      ],
    },
    appOn('ios', 'app', 'src/(data|state|features|ui|lib)/**/*.test.ts?(x)'),
    appOn('android', 'android', 'src/features/shell/phoneApp.test.tsx'),
  ],
};
