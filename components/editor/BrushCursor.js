import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';

import { Marker } from './Marker';
import { createStroke } from '../../libs/editor/drag';
import { translatePoint } from '../../libs/editor/shapes';
import { getZoomedSize } from '../../libs/editor/view';

const NUDGE_FACTOR = 3;

/** Paints without a gesture: an invisible cursor that accessibility actions move and activate. */
export function BrushCursor({ radius, view, onPaint }) {
  const { t } = useTranslation();
  const [position, setPosition] = useState([0.5, 0.5]);
  const point = useDerivedValue(() => position);
  const [left, top] = position.map((fraction) => Math.round(100 * fraction));

  function moveCursor([x, y]) {
    setPosition(translatePoint(position, [x * NUDGE_FACTOR, y * NUDGE_FACTOR]));
  }

  return (
    <Marker
      point={point}
      view={view}
      label={t('editor.brush.cursor', { left, top })}
      onNudge={moveCursor}
      onActivate={() => onPaint(createStroke(position, radius, getZoomedSize(view)))}
    />
  );
}
