import Constants from 'expo-constants';

function createCrashlyticsReporter() {
  // Importing the library throws in a build without Firebase's native module.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  // Creating the instance also installs the handlers for uncaught JavaScript errors.
  const crashlytics = getCrashlytics();
  return { recordError: (error) => recordError(crashlytics, error) };
}

/** Reports carry the error and its stack only: no user id, attribute or log line is set. */
export const crashReporter = Constants.expoConfig.extra.hasFirebaseConfig
  ? createCrashlyticsReporter()
  : { recordError: (error) => console.error(error) };
