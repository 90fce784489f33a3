const apiUrl = require('./phone/apiUrl.config');

module.exports = api => {
  const release =
    api.env() === 'production' &&
    api.caller(caller => caller?.name === 'metro');
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-define', { CHULGO_API_URL: apiUrl({ release }) }],
      // zod 4 uses `export * as`, which the preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
