const { extra } = require('./app.config');

const unlinked = { platforms: { android: null, ios: null } };

// Firebase's native modules fail at launch without their configuration files.
module.exports = {
  dependencies: extra.hasFirebaseConfig
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked }
};
