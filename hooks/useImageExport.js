import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useImageSource } from './useImageSource';
import { useServices } from './useServices';
import { showToast } from '../libs/toast';

const createFileName = () => `Pleatwise-${Date.now()}.jpg`;

/** A mutation that saves the stored image `mediaKey` to the device's photo library. */
export function useImageSaving(mediaKey) {
  const { t } = useTranslation();
  const { dialogs, haptics, mediaLibrary, photoFiles, systemSettings } = useServices();
  const source = useImageSource({ mediaKey });

  async function offerSettings() {
    const isConfirmed = await dialogs.confirm({
      title: t('result.savePermissionTitle'),
      message: t('errors.save_permission_denied'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow')
    });
    if (isConfirmed) await systemSettings.open();
  }

  return useMutation({
    mutationFn: async () => {
      const fileUri = await photoFiles.downloadImage(source, createFileName());
      await mediaLibrary.saveImage(fileUri);
    },
    onSuccess: () => {
      haptics.signalSuccess();
      showToast(t('result.saved'), 'success');
    },
    onError: (error) => {
      if (error.code === 'save_permission_denied') offerSettings();
      else showToast(t('result.saveFailed'), 'danger');
    }
  });
}

/** A mutation that opens the system's share sheet with a picture of the view at `viewRef`. */
export function useViewSharing(viewRef) {
  const { imageProcessor, photoFiles, shareSheet } = useServices();

  return useMutation({
    mutationFn: async () => {
      const captureUri = await imageProcessor.captureView(viewRef);
      await shareSheet.shareImage(await photoFiles.storeCapture(captureUri, createFileName()));
    }
  });
}
