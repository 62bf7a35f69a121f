module.exports = {
  dependencies: {
    // Its build phase fails without GoogleService-Info.plist, which debug builds do not have.
    // ios/scripts/configure-crashlytics.sh replaces it.
    '@react-native-firebase/crashlytics': {
      platforms: {ios: {scriptPhases: []}},
    },
  },
};
