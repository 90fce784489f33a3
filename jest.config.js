const shared = {
  preset: 'react-native',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@rneui|@gorhom|@dr.pogodin|@reduxjs|@standard-schema|react-redux|immer|uuid|d3-color))',
  ],
};

const app = { ...shared, displayName: 'app', roots: ['<rootDir>/test/app'] };

/** Resolves modules as Metro does for one platform, and runs `x.test` and `x.<platform>.test`. */
const phone = (platform, other) => ({
  ...shared,
  displayName: platform,
  roots: ['<rootDir>/test/phone'],
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testPathIgnorePatterns: [`\\.${other}\\.test\\.`],
  setupFilesAfterEnv: ['<rootDir>/test/phone/native/install.ts'],
});

module.exports = {
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: 2,
  projects: [app, phone('ios', 'android'), phone('android', 'ios')],
};
