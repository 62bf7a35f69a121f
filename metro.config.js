const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Metro's watcher exits when a directory disappears during its scan, as Vite's temporary ones do.
const GENERATED_DIRECTORIES = [
  '.dev',
  'android/app/build',
  'coverage',
  'functions/lib',
  'ios/Pods',
  'node_modules/.cache',
  'node_modules/.vite',
  'node_modules/.vite-temp',
  'playwright-report',
  'screenshots',
  'test-results',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: GENERATED_DIRECTORIES.map(createDirectoryPattern)},
});
