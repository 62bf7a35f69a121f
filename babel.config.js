module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod's ES module build uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
