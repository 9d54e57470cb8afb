import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OldCurtains } from './OldCurtains';
import { RoomPhoto } from './RoomPhoto';
import { Silhouette } from './Silhouette';
import { UploadError } from './UploadError';
import { WindowOutlines } from './WindowOutlines';
import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Notice } from '../Notice';

const SILHOUETTE_OPACITY = 0.9;

function describeProgress(t, { data: project, isFetching }) {
  if (!project) return isFetching && t('review.uploading');
  if (project.analysisStatus === 'pending') return t('review.analyzing');
  const count = project.windows.length;
  if (count === 0 || project.isConfidenceLow) return null;
  return t(project.edits.windows ? 'editor.windowsMarked' : 'review.windowsFound', { count });
}

function getCaptionKey({ oldCurtains }) {
  return oldCurtains ? 'editor.oldCurtainsCaption' : 'editor.silhouetteCaption';
}

/**
 * The draft's photo with what the `useDraftProject` query has found in it so far, and with the
 * silhouette of `placement` once that has loaded.
 */
export function ProjectPhoto({ photo, query, placement, onAdjust, onChangePhoto }) {
  const { t } = useTranslation();
  const project = query.data;
  const progress = describeProgress(t, query);
  const isAnalyzed = Boolean(project) && project.analysisStatus !== 'pending';
  const hasNoWindow = project?.analysisStatus === 'succeeded' && project.windows.length === 0;
  const hasSilhouette = Boolean(placement) && !hasNoWindow;

  return (
    <>
      <UploadError query={query} onChangePhoto={onChangePhoto} />
      {hasNoWindow && (
        <Notice
          tone="warning"
          title={t('errors.no_window')}
          message={t('review.noWindowHint')}
          action={{ label: t('editor.markWindow'), onPress: onAdjust }}
        />
      )}
      {project?.isConfidenceLow && (
        <Notice
          tone="warning"
          title={t('editor.checkTitle')}
          message={t('editor.checkMessage')}
          action={{ label: t('editor.check'), onPress: onAdjust }}
        />
      )}
      <View style={styles.figure}>
        <RoomPhoto photo={photo}>
          {hasSilhouette && <OldCurtains placement={placement} />}
          {hasSilhouette && <Silhouette placement={placement} opacity={SILHOUETTE_OPACITY} />}
          {project && (!hasSilhouette || project.isConfidenceLow) && (
            <WindowOutlines photo={photo} windows={project.windows} />
          )}
          {progress && <Badge tone="overlay" label={progress} style={styles.progress} />}
        </RoomPhoto>
        {hasNoWindow ? (
          <Button variant="secondary" label={t('common.changePhoto')} onPress={onChangePhoto} />
        ) : (
          <View style={styles.caption}>
            <AppText variant="label" color="textMuted" style={styles.captionText}>
              {t(hasSilhouette ? getCaptionKey(placement) : 'editor.caption')}
            </AppText>
            <Button
              variant="secondary"
              icon="crop"
              label={t('editor.adjust')}
              isDisabled={!isAnalyzed}
              onPress={onAdjust}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.sm },
  progress: { position: 'absolute', left: spacing.md, bottom: spacing.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  captionText: { flex: 1 }
});
