const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/tests/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/jest-setup.js'],
  // The platform presets would otherwise not find babel.config.js for the rules, which lie outside this folder.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { configFile: require.resolve('./babel.config.js'), caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(\\.pnpm|@?react-native|@?expo|@react-navigation|standard-navigation|supercluster|kdbush|@shopify))',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@rules$': '<rootDir>/../rules/index.js',
    // Jest has no phone network stack, so these talk to the real backend as Node does.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 600_000 };
