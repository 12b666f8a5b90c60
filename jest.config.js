const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SUPPORT_DIRECTORY = '<rootDir>/tests/support/jest';
const SCRIPT_PATTERN = '\\.m?[jt]sx?$';

// Packages that ship only ES modules, JSX or Flow. Each entry is a name prefix.
const ESM_PACKAGES = ['nanoid', 'expo-server-sdk', 'openid-client', 'oauth4webapi', 'jose'];
const NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'firebase/',
  '@firebase',
  'uuid',
];

function createProject(platform, testMatch, transformedPackages) {
  return {
    displayName: platform,
    // The id names the transform cache. The default is a hash of the checkout's path.
    id: `peerlight-${platform}`,
    testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
    modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/functions/build/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: { [SCRIPT_PATTERN]: [`${SUPPORT_DIRECTORY}/babel-transformer.js`, { platform }] },
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
    testEnvironment: `${SUPPORT_DIRECTORY}/node-environment.js`,
    setupFiles: [`${SUPPORT_DIRECTORY}/select-backend.js`],
    setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/common-setup.ts`],
  };
}

function createNativeProject(platform, preset, testMatch) {
  const project = createProject(platform, testMatch, [...ESM_PACKAGES, ...NATIVE_PACKAGES]);
  return {
    ...project,
    haste: preset.haste,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    moduleNameMapper: preset.moduleNameMapper,
    // Jest uses the first pattern that matches, so the preset's entries handle only assets.
    transform: { ...project.transform, ...preset.transform },
    testEnvironment: `${SUPPORT_DIRECTORY}/native-environment.js`,
    resolver: `${SUPPORT_DIRECTORY}/native-resolver.js`,
    setupFiles: [...project.setupFiles, ...preset.setupFiles],
    setupFilesAfterEnv: [...project.setupFilesAfterEnv, `${SUPPORT_DIRECTORY}/native-setup.ts`],
    // renderRouter always enables fake timers, and the Firebase SDK needs real ones.
    fakeTimers: {
      doNotFake: [
        'Date',
        'nextTick',
        'performance',
        'queueMicrotask',
        'requestAnimationFrame',
        'cancelAnimationFrame',
        'requestIdleCallback',
        'cancelIdleCallback',
        'setImmediate',
        'clearImmediate',
        'setInterval',
        'clearInterval',
        'setTimeout',
        'clearTimeout',
      ],
    },
  };
}

// The twelve checks of the specification. The later ones meet no further platform code.
const ANDROID_TESTS = 'tests/acceptance/{0[1-9],1[0-2]}-*.test.tsx';

module.exports = {
  testTimeout: 180_000,
  watchman: false,
  testSequencer: `${SUPPORT_DIRECTORY}/test-sequencer.js`,
  // Each project transforms and resolves every module again, so there is one per platform.
  projects: [
    {
      ...createProject('node', ['**/*.test.ts'], ESM_PACKAGES),
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/screens/'],
    },
    createNativeProject('ios', iosPreset, ['**/*.test.tsx', 'tests/screens/**/*.test.ts']),
    createNativeProject('android', androidPreset, [ANDROID_TESTS]),
  ],
};
