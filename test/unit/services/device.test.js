import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { Alert } from 'react-native';

import { connectivity } from '../../../services/connectivity';
import { dialogs } from '../../../services/dialogs';
import { haptics } from '../../../services/haptics';
import { systemSettings } from '../../../services/systemSettings';
import { tokenStore } from '../../../services/tokenStore';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('expo-haptics');
jest.mock('expo-linking');
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key)
  };
});

test.each([
  [true, true],
  [null, true],
  [false, false]
])('isConnected=%s is reported as isOnline=%s', (isConnected, expected) => {
  const onChange = jest.fn();
  connectivity.subscribe(onChange);

  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isConnected });

  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each([
  ['confirmed', (buttons) => buttons.find(({ text }) => text === 'Discard').onPress(), true],
  ['canceled', (buttons) => buttons.find(({ text }) => text === 'Keep').onPress(), false],
  ['dismissed on Android', (_, options) => options.onDismiss(), false]
])('a dialog that is %s', async (_, respond, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((title, message, buttons, options) => respond(buttons, options));

  expect(await dialogs.confirm({ confirmLabel: 'Discard', cancelLabel: 'Keep' })).toBe(expected);
});

test('the token is readable until it is deleted', async () => {
  await tokenStore.writeToken('token');
  expect(await tokenStore.readToken()).toBe('token');

  await tokenStore.deleteToken();
  expect(await tokenStore.readToken()).toBeNull();
});

test("a warning uses the system's warning feedback", () => {
  haptics.signalWarning();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('warning');
});

test("the app's page in the system settings opens", () => {
  systemSettings.open();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
