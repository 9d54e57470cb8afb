import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useDraftActions } from './useDraftActions';
import { useServices } from './useServices';
import { MAX_UPLOAD_SIDE_PX } from '../constants/limits';
import { wrapError } from '../libs/errors';
import { PHOTO_HEADER_LENGTH, validatePhoto } from '../libs/photoValidation';

async function importPhoto(getPhoto, { imageProcessor, photoFiles }) {
  try {
    const original = await getPhoto();
    if (!original) return null;
    validatePhoto({
      ...original,
      ...(await photoFiles.inspectFile(original.uri, PHOTO_HEADER_LENGTH))
    });
    const { uri, width, height } = await imageProcessor.downscale(original.uri, MAX_UPLOAD_SIDE_PX);
    return { fileName: await photoFiles.storeDraftPhoto(uri), width, height };
  } catch (error) {
    // The native libraries throw for a damaged file and for a cloud-only photo while offline.
    throw wrapError(error, 'photo_unreadable');
  }
}

/**
 * A mutation that validates, downscales and stores a photo as the draft's. It takes a function
 * that resolves to `{ uri, width, height }` or null. A failure leaves the draft unchanged.
 */
export function usePhotoImport(onImported) {
  const services = useServices();
  const { setPhoto } = useDraftActions();

  return useMutation({
    mutationFn: (getPhoto) => importPhoto(getPhoto, services),
    onSuccess: (photo) => {
      if (!photo) return;
      setPhoto(photo);
      onImported();
    }
  });
}

/** Calls `onRecovered(photo)` if Android ended the app while the camera or picker was open. */
export function usePhotoRecovery(onRecovered) {
  const { crashReporter, photoPicker } = useServices();
  const handleResult = useEffectEvent((photo) => photo && onRecovered(photo));

  useEffect(() => {
    photoPicker
      .getPendingPhoto()
      .then((photo) => handleResult(photo))
      .catch(crashReporter.recordError);
  }, [crashReporter, photoPicker]);
}
