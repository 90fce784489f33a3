module.exports = {
  preset: 'react-native',
  roots: ['<rootDir>/test/app', '<rootDir>/test/phone'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@rneui|@gorhom|@dr.pogodin|@reduxjs|@standard-schema|react-redux|immer|uuid))',
  ],
};
