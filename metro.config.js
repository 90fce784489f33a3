const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the address into the code, so another address needs another cache.
  cacheVersion: `api=${process.env.CHULGO_API_URL ?? ''}`,
});
