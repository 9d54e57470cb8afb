import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { MAX_PHOTO_BYTES } from '../../constants/limits';
import { AppError } from '../../libs/errors';
import { failRequests, press, renderSignedInApp, restartApp } from '../support/app';
import { PHOTOS } from '../support/services';
import { openFabricStep, openStyleStep } from '../support/steps';

const JPEG_HEADER = [0xff, 0xd8, 0xff, 0xe0];

async function openPhotoStepWithPhoto() {
  const { services } = await renderSignedInApp();
  await openFabricStep();
  await press('Back');
  return services;
}

function expectOriginalPhoto() {
  expect(screen.getByLabelText('Your room photo')).toHaveProp('source', [{ uri: PHOTOS.room.uri }]);
}

test('a GIF is refused and the previous photo is kept', async () => {
  const services = await openPhotoStepWithPhoto();
  services.photoPicker.pickPhoto.mockResolvedValue(PHOTOS.gif);

  await press('Library');

  expect(await screen.findByText('This file isn’t a JPEG, PNG or HEIC photo')).toBeOnTheScreen();
  expectOriginalPhoto();
});

test('a file of over 15 MB is refused and the previous photo is kept', async () => {
  const services = await openPhotoStepWithPhoto();
  services.photoFiles.inspectFile.mockResolvedValue({
    header: JPEG_HEADER,
    byteCount: MAX_PHOTO_BYTES + 1
  });

  await press('Library');

  expect(await screen.findByText('Photo too large (max 15 MB)')).toBeOnTheScreen();
  expectOriginalPhoto();
});

test('a cloud-only photo that cannot be loaded shows a message and the previous photo is kept', async () => {
  const services = await openPhotoStepWithPhoto();
  services.photoPicker.pickPhoto.mockRejectedValue(new Error('Failed to read picked image'));

  await press('Library');

  expect(await screen.findByText(/^This photo couldn’t be opened/)).toBeOnTheScreen();
  expectOriginalPhoto();
});

test('a replaced photo is deleted from the device', async () => {
  const services = await openPhotoStepWithPhoto();

  await press('Camera');

  await screen.findByLabelText('Step 2 of 4: Fabric');
  expect(services.photoFiles.draftPhotos.size).toBe(1);
});

test('denied camera access is explained, with a button to the system settings', async () => {
  const { services } = await renderSignedInApp();
  services.photoPicker.takePhoto.mockRejectedValue(new AppError('camera_permission_denied'));
  await press('New project');

  await press('Camera');
  await press('Open settings');

  expect(screen.getByText(/needs the camera to photograph your window/)).toBeOnTheScreen();
  expect(services.systemSettings.open).toHaveBeenCalledTimes(1);
});

test('a sample room opens step 2', async () => {
  await renderSignedInApp();
  await press('New project');

  await press('Sample room');
  await press('Bedroom');

  expect(await screen.findByLabelText('Step 2 of 4: Fabric')).toBeOnTheScreen();
});

test('the draft is in storage when the camera opens', async () => {
  const { services } = await renderSignedInApp();
  const [fabricName] = await openStyleStep();
  await press('Back');
  await press('Back');
  const storedDraft = Promise.withResolvers();
  services.photoPicker.takePhoto.mockImplementation(async () => {
    storedDraft.resolve(AsyncStorage.getItem('draft'));
    return null;
  });

  await press('Camera');

  expect(await storedDraft.promise).toContain(fabricName);
});

test('a photo taken while Android ended the app opens step 2 on the next launch', async () => {
  const { services } = await renderSignedInApp();
  services.photoPicker.getPendingPhoto.mockResolvedValueOnce(PHOTOS.room);

  await restartApp(services);

  expect(await screen.findByLabelText('Step 2 of 4: Fabric')).toBeOnTheScreen();
});

test('a failed upload is retried 3 times, keeps the draft and can be tried again', async () => {
  await renderSignedInApp();
  const { attempts, restore } = failRequests('POST /uploads');
  await openStyleStep();
  await press('Continue');

  expect(await screen.findByText('Upload failed, try again')).toBeOnTheScreen();
  expect(attempts).toHaveLength(4);
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();

  restore();
  await press('Try again');
  expect(await screen.findByText('Window found')).toBeOnTheScreen();
});
