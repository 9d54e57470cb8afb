const CRASHLYTICS_MODULE = '@react-native-firebase/crashlytics';

function loadCrashReporter(hasFirebaseConfig, createCrashlyticsModule) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasFirebaseConfig } } }));
  jest.doMock(CRASHLYTICS_MODULE, createCrashlyticsModule);
  return require('../../../services/crashReporter').crashReporter;
}

test('with Firebase, only the error is reported', () => {
  const recordError = jest.fn();
  const crashReporter = loadCrashReporter(true, () => ({
    getCrashlytics: () => 'instance',
    recordError
  }));
  const error = new Error('render failed');

  crashReporter.recordError(error, { componentStack: 'in Home' });

  expect(recordError.mock.calls).toEqual([['instance', error]]);
});

test('without Firebase, its library is not loaded', () => {
  const createCrashlyticsModule = jest.fn();

  loadCrashReporter(false, createCrashlyticsModule);

  expect(createCrashlyticsModule).not.toHaveBeenCalled();
});
