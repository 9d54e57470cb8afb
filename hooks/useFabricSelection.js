import { useTranslation } from 'react-i18next';

import { updateDraft, useDraftStore } from './useDraftStore';
import { useServices } from './useServices';
import { MAX_FABRIC_COUNT } from '../constants/limits';
import { showToast } from '../libs/toast';

export function useFabricSelection() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const selectedFabrics = useDraftStore((draft) => draft.fabrics);

  function toggleFabric(fabric) {
    const { fabrics } = useDraftStore.getState();
    const otherFabrics = fabrics.filter(({ id }) => id !== fabric.id);
    if (otherFabrics.length === MAX_FABRIC_COUNT) {
      haptics.signalWarning();
      showToast(t('fabric.limit', { count: MAX_FABRIC_COUNT }));
      return;
    }
    const wasSelected = otherFabrics.length < fabrics.length;
    haptics.signalSelection();
    updateDraft({ fabrics: wasSelected ? otherFabrics : [...fabrics, fabric] });
  }

  return {
    selectedFabrics,
    isFull: selectedFabrics.length === MAX_FABRIC_COUNT,
    /** Returns the 1-based position of `fabric` in the selection, or 0 if it is not selected. */
    getPosition: (fabric) => selectedFabrics.findIndex(({ id }) => id === fabric.id) + 1,
    toggleFabric
  };
}
