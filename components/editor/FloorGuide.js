import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { GuideLine } from './GuideLine';
import { Marker } from './Marker';
import { colors, shadows, sizes } from '../../constants/theme';
import { findFloorCenter, findFloorPoint } from '../../libs/editor/shapes';
import { Badge } from '../Badge';

/** The server's `floorLine`, moved to the dragged point or else to `floorPoint`. */
export function FloorGuide({ floorLine, floorPoint, view, drag }) {
  const { t } = useTranslation();
  const anchor = useDerivedValue(() =>
    drag.get()?.kind === 'floor' ? drag.get().focus : floorPoint
  );
  const ends = useDerivedValue(() =>
    [floorLine.start, floorLine.end].map(([x]) => findFloorPoint(floorLine, anchor.get(), x))
  );
  const center = useDerivedValue(() => findFloorCenter(floorLine, anchor.get()));

  return (
    <>
      <GuideLine points={ends} view={view} />
      <Marker point={center} view={view}>
        <Badge tone="overlay" label={t('editor.floor.line')} style={styles.handle} />
      </Marker>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    borderWidth: sizes.selectionBorder,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    ...shadows.floating
  }
});
