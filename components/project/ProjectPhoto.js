import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RoomPhoto } from './RoomPhoto';
import { UploadError } from './UploadError';
import { WindowOutlines } from './WindowOutlines';
import { spacing } from '../../constants/theme';
import { Badge } from '../Badge';
import { Notice } from '../Notice';

function describeProgress(t, { data: project, isFetching }) {
  if (!project) return isFetching && t('review.uploading');
  if (project.analysisStatus === 'pending') return t('review.analyzing');
  return project.windows.length > 0 && t('review.windowsFound', { count: project.windows.length });
}

/** The draft's photo with what the `useDraftProject` query has found in it so far. */
export function ProjectPhoto({ photo, query, onChangePhoto }) {
  const { t } = useTranslation();
  const project = query.data;
  const progress = describeProgress(t, query);
  const hasNoWindow = project?.analysisStatus === 'succeeded' && project.windows.length === 0;

  return (
    <>
      <UploadError query={query} onChangePhoto={onChangePhoto} />
      {hasNoWindow && (
        <Notice
          tone="warning"
          title={t('errors.no_window')}
          message={t('review.noWindowHint')}
          action={{ label: t('common.changePhoto'), onPress: onChangePhoto }}
        />
      )}
      <RoomPhoto photo={photo}>
        {project && <WindowOutlines photo={photo} windows={project.windows} />}
        {progress && <Badge tone="overlay" label={progress} style={styles.progress} />}
      </RoomPhoto>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', left: spacing.md, bottom: spacing.md }
});
