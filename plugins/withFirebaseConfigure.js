const { withAppDelegate } = require('expo/config-plugins');

const CONFIGURE_CALL = 'FirebaseApp.configure()';
const ANCHOR = 'let delegate = ReactNativeDelegate()';

// @react-native-firebase/app 26.4.0 finds no insertion point in the scene-based AppDelegate.swift
// of Expo SDK 58.
module.exports = function withFirebaseConfigure(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(CONFIGURE_CALL)) return modConfig;
    if (!contents.includes(ANCHOR)) {
      throw new Error(`AppDelegate.swift does not contain "${ANCHOR}"`);
    }
    modConfig.modResults.contents = contents.replace(ANCHOR, `${CONFIGURE_CALL}\n    ${ANCHOR}`);
    return modConfig;
  });
};
