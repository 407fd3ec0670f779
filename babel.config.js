// Only Metro reads this, and looks for it in its root: see app/metro.config.js.
export default {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod has `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
