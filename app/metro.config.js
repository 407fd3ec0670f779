const path = require('node:path');
const { getDefaultConfig } = require('@react-native/metro-config');

// Metro's root is the repository, since no bundle or asset URL can lead above
// that root, and core/, dev/ and the hoisted packages lie outside app/. So the
// entry files are named `app/index.js` and `dev/phone/index.js`.
module.exports = getDefaultConfig(path.resolve(__dirname, '..'));
