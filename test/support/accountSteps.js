import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { fillField, press } from './app';
import { fetchCodes } from './server';

export const BUY_TEN_CREDITS = 'Buy 10 credits for $4.99';

export async function submitSignIn({ email, password }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await press('Sign in');
}

export function findHome() {
  return screen.findByRole('heading', { name: 'Recent' });
}

/** Starts on Home. */
export async function openFromMenu(name) {
  await press('Open menu');
  // The drawer exposes its content through an animated prop, which Jest does not apply.
  await userEvent.press(screen.getByLabelText(name, { includeHiddenElements: true }));
  await screen.findByRole('heading', { name });
}

export async function openActivityTab(name) {
  await openFromMenu('Account activity');
  await press(name, 'radio');
}

export async function submitPasswordChange(currentPassword, newPassword, repeatedPassword) {
  await fillField('Current password', currentPassword);
  await fillField('New password', newPassword);
  await fillField('New password again', repeatedPassword ?? newPassword);
  await press('Save password');
}

/** Waits until `email` has received `count` e-mails, and returns the newest one's code. */
export function waitForCode(email, count = 1) {
  return waitFor(
    async () => {
      const codes = await fetchCodes(email);
      expect(codes).toHaveLength(count);
      return codes[0];
    },
    { interval: 250 }
  );
}

/** Waits until the persisted query cache contains `text`. */
export function waitForCache(text) {
  return waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toMatch(text));
}

/** Gives the open list a viewport that is tall enough for every row; Jest has no layout. */
export async function expandList() {
  const list = await screen.findByTestId('paged-list');
  const size = { width: 390, height: 100_000 };
  await fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
  await fireEvent(list, 'contentSizeChange', size.width, size.height);
}

/** Waits until exactly `count` elements match `role` and `options`, and returns them. */
export function waitForRows(count, role, options) {
  return waitFor(
    () => {
      const rows = screen.queryAllByRole(role, options);
      // Printing the elements of a failed attempt would be slow.
      expect(rows.length).toBe(count);
      return rows;
    },
    { interval: 250 }
  );
}
