module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Must be first, to see the original source.
    'babel-plugin-react-compiler',
    // zod's ES module build uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    production: {
      // A release bundle fails when a variable that it imports from `@env` has no value.
      plugins: [
        ['module:react-native-dotenv', {allowUndefined: false, quiet: true}],
      ],
    },
  },
};
