import { useTranslation } from 'react-i18next';

import { updateDraft, useDraftStore } from './useDraftStore';
import { useServices } from './useServices';
import { EMPTY_DRAFT } from '../libs/draft';

export function useDraftActions() {
  const { t } = useTranslation();
  const { dialogs, photoFiles } = useServices();

  /** Applies `changes`, which include `photo`, and deletes the file of the previous photo. */
  function replacePhoto(changes) {
    const fileName = useDraftStore.getState().photo?.fileName;
    updateDraft(changes);
    if (fileName) photoFiles.deleteDraftPhoto(fileName);
  }

  /**
   * Replaces the draft with `fields` over the defaults. Asks first if that discards a project with
   * another photo, and resolves to false if the user keeps it.
   */
  async function startDraft(fields = {}) {
    const { photo, projectId } = useDraftStore.getState();
    const isSameProject = projectId !== null && projectId === fields.projectId;
    if (photo && !isSameProject) {
      const isConfirmed = await dialogs.confirm({
        title: t('draft.discardTitle'),
        message: t('draft.discardMessage'),
        confirmLabel: t('draft.discard'),
        cancelLabel: t('draft.keep'),
        isDestructive: true
      });
      if (!isConfirmed) return false;
    }
    replacePhoto({ ...EMPTY_DRAFT, ...fields });
    return true;
  }

  return {
    startDraft,
    setPhoto: (photo) => replacePhoto({ photo, projectId: null }),
    clearDraft: () => replacePhoto(EMPTY_DRAFT)
  };
}
