import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EditorCanvas } from '../components/editor/EditorCanvas';
import { EditorLoading } from '../components/editor/EditorLoading';
import { HistoryButtons } from '../components/editor/HistoryButtons';
import { ToolPanel } from '../components/editor/ToolPanel';
import { FooterHint } from '../components/FooterHint';
import { Notice } from '../components/Notice';
import { QueryFallback } from '../components/QueryFallback';
import { Screen, ScrollScreen } from '../components/Screen';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useDraftProject } from '../hooks/useDraftProject';
import { useDraftStore } from '../hooks/useDraftStore';
import { useEditor } from '../hooks/useEditor';
import { useIsOnline } from '../hooks/useIsOnline';
import { useEditsSaving, usePlacement } from '../hooks/usePlacement';
import { useServices } from '../hooks/useServices';
import { findMainWindow } from '../libs/editor/edits';
import { getErrorMessage } from '../libs/errors';
import { ROUTES } from '../navigation/routes';

function useHeaderButtons(navigation, { canUndo, undo, restoreDetection }) {
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HistoryButtons canUndo={canUndo} onUndo={undo} onReset={restoreDetection} />
      )
    });
  }, [canUndo, navigation, restoreDetection, undo]);
}

function useDiscardConfirmation(navigation, hasUnsavedEdits) {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const isConfirmed = await dialogs.confirm({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      confirmLabel: t('draft.discard'),
      cancelLabel: t('editor.keepEditing'),
      isDestructive: true
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

function getBlockedReasonKey(edits, isOnline) {
  if (!isOnline) return 'editor.offline';
  return findMainWindow(edits) ? null : 'editor.windowRequired';
}

function Editor({ navigation, project }) {
  const { t } = useTranslation();
  const { photo, style } = useDraftStore();
  const editor = useEditor(project);
  const placementQuery = usePlacement(project, style, useDebouncedValue(editor.edits));
  const saving = useEditsSaving(project.id);
  const blockedReasonKey = getBlockedReasonKey(editor.edits, useIsOnline());
  // An edit made during the request keeps the editor open, so that it can be saved too.
  const isSaved = saving.isSuccess && saving.variables === editor.edits;

  useHeaderButtons(navigation, editor);
  useDiscardConfirmation(navigation, editor.canUndo && !isSaved);
  useEffect(() => {
    if (isSaved) navigation.popTo(ROUTES.review);
  }, [isSaved, navigation]);

  return (
    <Screen>
      <EditorCanvas photo={photo} editor={editor} placement={placementQuery.data} />
      <ToolPanel editor={editor} placementQuery={placementQuery}>
        {placementQuery.isError && !saving.isError && !blockedReasonKey && (
          <Button
            variant="link"
            icon="refresh-cw"
            label={t('editor.retryPlacement')}
            onPress={() => placementQuery.refetch()}
          />
        )}
        {saving.isError && !blockedReasonKey && (
          <Notice tone="error" message={getErrorMessage(saving.error)} />
        )}
        {blockedReasonKey && <FooterHint message={t(blockedReasonKey)} />}
        <Button
          label={t('editor.save')}
          isDisabled={blockedReasonKey !== null}
          isLoading={saving.isPending}
          onPress={() => saving.mutate(editor.edits)}
        />
      </ToolPanel>
    </Screen>
  );
}

/** Edits the draft's project. Saving leads to Review, wherever the editor was opened from. */
export function EditorScreen({ navigation }) {
  const query = useDraftProject();
  const project = query.data;
  const photo = useDraftStore((draft) => draft.photo);
  // A purged photo is uploaded and analyzed again, and the unsaved edits must outlast that.
  const [hasAnalysis, setHasAnalysis] = useState(false);
  if (!hasAnalysis && project && project.analysisStatus !== 'pending') setHasAnalysis(true);

  if (hasAnalysis && project) return <Editor navigation={navigation} project={project} />;
  if (!query.isPaused && (!query.isError || query.isFetching))
    return <EditorLoading photo={photo} />;

  return (
    <ScrollScreen>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}
