import { screen } from '@testing-library/react-native';

import { press, renderSignedInApp } from '../support/app';
import { fetchBalance, fetchItems, setGeneratorMode } from '../support/server';
import { PHOTOS } from '../support/services';
import { findFabricTiles, openFabricStep, openReviewStep, selectFabrics } from '../support/steps';

test('1. an 800×600 JPEG opens step 2 and appears in the preview', async () => {
  await renderSignedInApp();

  await press('New project');
  await press('Library');

  expect(await screen.findByLabelText('Step 2 of 4: Fabric')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your room photo')).toHaveProp('source', [{ uri: PHOTOS.room.uri }]);
});

test('2. a 400×300 image is refused and the user cannot continue', async () => {
  const { services } = await renderSignedInApp();
  services.photoPicker.pickPhoto.mockResolvedValue(PHOTOS.small);

  await press('New project');
  await press('Library');

  expect(await screen.findByText('Photo too small (min 512 px)')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a photo to continue' })).toBeDisabled();
  expect(screen.getByLabelText('Step 1 of 4: Photo')).toBeOnTheScreen();
});

test('3. a fourth fabric is not selected and a toast explains the limit', async () => {
  const { services } = await renderSignedInApp();
  await openFabricStep();

  await selectFabrics(4);

  const [first, second, third, fourth] = await findFabricTiles();
  [first, second, third].forEach((tile) => expect(tile).toBeChecked());
  expect(fourth).not.toBeChecked();
  expect(screen.getByText(/You can compare up to 3 fabrics/)).toBeOnTheScreen();
  expect(services.haptics.signalWarning).toHaveBeenCalledTimes(1);
});

test('4. two drapery variants show two images and the disclaimer, and leave 3 of 5 credits', async () => {
  await setGeneratorMode('real');
  const { account } = await renderSignedInApp({ balance: 5 });
  await openReviewStep();

  await press('2 previews', 'radio');
  await press('Generate');

  expect(await screen.findAllByRole('radio', { name: /^Preview \d/ })).toHaveLength(2);
  expect(screen.getByText(/^For planning only/)).toBeOnTheScreen();
  const [generation] = await fetchItems(account, '/generations');
  expect(generation).toMatchObject({ treatment: 'drapery', status: 'succeeded' });
  const [firstImage, secondImage] = await Promise.all(
    generation.outputKeys.map((key) => account.api.get(`/media/${key}`))
  );
  expect(firstImage.headers['content-type']).toBe('image/jpeg');
  expect(firstImage.data === secondImage.data).toBe(false);

  await press('Back');
  expect(await screen.findByRole('button', { name: /3 credits/ })).toBeOnTheScreen();
  expect(await fetchBalance(account)).toBe(3);
});
