const fs = require('node:fs');
const path = require('node:path');

const { version } = require('./package.json');

const APPLICATION_ID = 'com.pleatwise.app';
const PRIMARY_COLOR = '#B4483C';
const PHOTOS_PERMISSION = 'Pleatwise shows drapery and shades on the room photo that you choose.';

if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('A release build needs EXPO_PUBLIC_API_URL, the address of the API server');
}

const androidFirebasePath = path.join(__dirname, 'google-services.json');
const iosFirebasePath = path.join(__dirname, 'GoogleService-Info.plist');
const hasFirebaseConfig = fs.existsSync(androidFirebasePath) && fs.existsSync(iosFirebasePath);

const firebasePlugins = [
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  './plugins/withFirebaseConfigure'
];

module.exports = {
  name: 'Pleatwise',
  slug: 'pleatwise',
  scheme: 'pleatwise',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    ...(hasFirebaseConfig && { googleServicesFile: iosFirebasePath })
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR
    },
    // The draft photo and cached pages belong to one signed-in user on one device.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW'
    ],
    ...(hasFirebaseConfig && { googleServicesFile: androidFirebasePath })
  },
  plugins: [
    'expo-font',
    'expo-image',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: 'Pleatwise uses the camera to photograph your window.',
        microphonePermission: false
      }
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PERMISSION,
        savePhotosPermission: 'Pleatwise saves the previews that you choose to your photos.',
        granularPermissions: []
      }
    ],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: PRIMARY_COLOR }
    ],
    ...(hasFirebaseConfig ? firebasePlugins : [])
  ],
  extra: { hasFirebaseConfig }
};
