const { existsSync } = require('node:fs');
const path = require('node:path');

const hasIosServiceFile = existsSync(path.join(__dirname, 'GoogleService-Info.plist'));

// Crashlytics adds an Xcode phase that uploads symbols, and fails the build without the file.
const crashlyticsWithoutUpload = {
  '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
};

module.exports = { dependencies: hasIosServiceFile ? {} : crashlyticsWithoutUpload };
