const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/__tests__/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.data'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/jest/eachTest.js'],
  transformIgnorePatterns: ['/node_modules/(?!.*(react-native|expo|react-navigation|flash-list|gorhom))'],
});

export default { projects: [project('ios'), project('android')], testTimeout: 30_000 };
