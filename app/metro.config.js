const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repository = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists the packages there, beside core/ and dev/.
  watchFolders: [repository],
  // Entry files are named from there too, since no URL can lead above Metro's
  // root: `app/index.js` for a release, `dev/phone/index.js` for a debug build.
  server: { unstable_serverRoot: repository },
});
