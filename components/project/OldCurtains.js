import { useTranslation } from 'react-i18next';

import { MaskOverlay } from './MaskOverlay';
import { BRUSH_COLORS } from '../../constants/editor';

const OPACITY = 0.45;

/** Shows on a photo what the preview will repaint to remove existing curtains, if anything. */
export function OldCurtains({ placement: { oldCurtains } }) {
  const { t } = useTranslation();
  if (!oldCurtains) return null;

  return (
    <MaskOverlay
      uri={oldCurtains}
      color={BRUSH_COLORS.remove}
      opacity={OPACITY}
      label={t('editor.oldCurtains')}
    />
  );
}
