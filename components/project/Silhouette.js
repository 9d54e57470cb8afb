import { useTranslation } from 'react-i18next';

import { MaskOverlay } from './MaskOverlay';

/** Shows on a photo where the treatment will hang. A light contour sets it off from a red wall. */
export function Silhouette({ placement, opacity, hasContour = true }) {
  const { t } = useTranslation();

  return (
    <>
      <MaskOverlay
        uri={placement.silhouette}
        color="primary"
        opacity={opacity}
        label={t('editor.silhouette')}
      />
      {hasContour && <MaskOverlay uri={placement.contour} color="surface" opacity={1} />}
    </>
  );
}
