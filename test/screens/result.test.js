import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '../../libs/errors';
import {
  failRequests,
  fillField,
  press,
  renderSignedInApp,
  restartApp,
  setOnline
} from '../support/app';
import { fetchBalance, fetchItems, setGeneratorMode } from '../support/server';
import { generatePreviews, openReviewStep } from '../support/steps';

async function openStoredResult() {
  const app = await renderSignedInApp({ generationCount: 1 });
  await press(/Today/);
  return app;
}

test('Save downloads the selected variant to the photo library', async () => {
  const { account, services } = await renderSignedInApp();
  await generatePreviews(2);
  const [{ outputKeys }] = await fetchItems(account, '/generations');

  await press(/^Preview 2/, 'radio');
  await press('Save');

  expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
  const [source, fileName] = services.photoFiles.downloadImage.mock.lastCall;
  expect(source.uri).toBe(`${process.env.TEST_API_URL}/media/${outputKeys[1]}`);
  expect(source.headers).toEqual({ Authorization: `Bearer ${account.token}` });
  expect(services.mediaLibrary.saveImage).toHaveBeenCalledWith(`file:///cache/${fileName}`);
});

test('Save without permission offers the system settings', async () => {
  const { services } = await openStoredResult();
  services.mediaLibrary.saveImage.mockRejectedValue(new AppError('save_permission_denied'));

  await press('Save');

  await waitFor(() => expect(services.systemSettings.open).toHaveBeenCalledTimes(1));
});

test('Share waits for both images and then shares the captured picture', async () => {
  const { services } = await openStoredResult();
  await press('Share');
  expect(screen.getByRole('button', { name: 'Share picture' })).toBeBusy();

  for (const label of ['Before', 'After']) {
    await fireEvent(screen.getByLabelText(label), 'load', { nativeEvent: {} });
  }
  await press('Share picture');

  await waitFor(() =>
    expect(services.shareSheet.shareImage).toHaveBeenCalledWith('file:///cache/capture.jpg')
  );
});

test('the divider moves with a screen reader action', async () => {
  await openStoredResult();
  const slider = await screen.findByRole('slider');

  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(slider).toHaveAccessibilityValue({ now: 75 });
});

test('a picture that fails to load can be tried again', async () => {
  await openStoredResult();
  await press('Side by side', 'radio');

  await fireEvent(screen.getByLabelText('After'), 'error', { nativeEvent: { error: 'timeout' } });
  expect(screen.getByText(/^The picture didn’t load/)).toBeOnTheScreen();
  await press('Try again');

  expect(screen.getByLabelText('After')).toBeOnTheScreen();
});

test('one variant can be compared with another', async () => {
  await renderSignedInApp();
  const [firstName, secondName] = await generatePreviews(2);

  await press('Compare with: Your photo');
  await press(new RegExp(`^${secondName},`), 'radio');

  expect(screen.getByRole('slider')).toHaveAccessibleName(`Compare ${secondName} and ${firstName}`);
});

test("offline, a variant can be compared with one of the project's cached previews", async () => {
  const { account, services } = await renderSignedInApp({ generationCount: 2 });
  const generations = await fetchItems(account, '/generations');
  const [newerName, olderName] = generations.map(({ fabrics }) => fabrics[0].name);
  await screen.findByText(olderName);
  await setOnline(services, false);
  await press(new RegExp(newerName));

  await press('Compare with: Your photo');
  await press(new RegExp(`^${olderName},`), 'radio');

  expect(screen.getByRole('slider')).toHaveAccessibleName(`Compare ${olderName} and ${newerName}`);
});

test('a name that is given afterwards titles the result', async () => {
  await openStoredResult();

  await press('Name this project');
  await fillField('Project name (optional)', ' Harper study ');
  await press('Save name');

  expect(await screen.findByRole('heading', { name: 'Harper study' })).toBeOnTheScreen();
});

test('a name that is not saved stays in its field, with the error', async () => {
  const { account } = await openStoredResult();
  const [{ projectId }] = await fetchItems(account, '/generations');
  failRequests(`PATCH /projects/${projectId}`);

  await press('Name this project');
  await fillField('Project name (optional)', 'Harper study');
  await press('Save name');

  expect(await screen.findByText(/^We can’t reach Pleatwise/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Project name (optional)')).toHaveDisplayValue('Harper study');
});

test('Regenerate shows the cost of the same choices and charges nothing yet', async () => {
  const { account } = await renderSignedInApp({ balance: 5 });
  await generatePreviews(2);

  await press('Regenerate');

  expect(await screen.findByText('Costs 2 credits')).toBeOnTheScreen();
  expect(await fetchBalance(account)).toBe(3);
});

test('another style on the same photo needs no second upload', async () => {
  const { account } = await renderSignedInApp();
  await generatePreviews();
  const { attempts: uploadAttempts } = failRequests('POST /uploads');

  await press('Try another fabric or style');
  await press('Continue');
  await press('Roman shade', 'radio');
  await press('Continue');
  await press('Generate');
  await screen.findByRole('button', { name: 'Regenerate' });

  const [second, first] = await fetchItems(account, '/generations');
  expect(second).toMatchObject({ treatment: 'roman', projectId: first.projectId });
  expect(uploadAttempts).toHaveLength(0);
});

test.each([
  ['error', 'We couldn’t finish this one'],
  ['no_window', 'No window found in this photo']
])('generator mode %s shows its reason and the returned credit', async (mode, reason) => {
  await setGeneratorMode(mode);
  await renderSignedInApp({ balance: 5 });
  await openReviewStep();

  await press('Generate');

  expect(await screen.findByText('1 credit was returned to you.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: reason })).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('button', { name: /5 credits/ })).toBeOnTheScreen();
});

test('a generation that was unfinished when the app ended is on Home after a restart', async () => {
  const { services } = await renderSignedInApp();
  await openReviewStep();
  const { restore } = failRequests('GET /generations');
  await press('Generate');
  await screen.findByRole('heading', { name: 'Your preview' });
  restore();

  await restartApp(services);
  await press(/Today/);

  expect(await screen.findByRole('button', { name: 'Regenerate' })).toBeOnTheScreen();
});
