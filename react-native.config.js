// Crashlytics adds an Xcode build phase that uploads symbols and needs the service file.
const crashlyticsOverride = { platforms: { ios: { scriptPhases: [] } } };

module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_PLIST
    ? {}
    : { "@react-native-firebase/crashlytics": crashlyticsOverride },
};
