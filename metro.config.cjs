const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

require('dotenv').config({ path: `${__dirname}/.env`, quiet: true });

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the address into the code, so another address needs another cache.
  cacheVersion: `server ${process.env.SERVER_URL}`,
});
