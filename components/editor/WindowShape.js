import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { GuideLine } from './GuideLine';
import { Knob, Marker } from './Marker';
import { colors, sizes } from '../../constants/theme';
import { getCenter, moveCorners } from '../../libs/editor/shapes';
import { describeWidth } from '../../libs/editor/width';
import { Badge } from '../Badge';
import { Touchable } from '../Touchable';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

function CornerHandle({ corners, index, ...markerProps }) {
  const { t } = useTranslation();
  const point = useDerivedValue(() => corners.get()[index]);

  return (
    <Marker point={point} label={t(`editor.corners.${CORNER_NAMES[index]}`)} {...markerProps}>
      <Knob />
    </Marker>
  );
}

/** The outline of the window at `index`, with its label and, if selected, its corner handles. */
export function WindowShape({ editor, index, view, drag }) {
  const { t } = useTranslation();
  const { corners, isEnabled, width } = editor.edits.windows[index];
  const isSelected = index === editor.selectedIndex;
  const shownCorners = useDerivedValue(() =>
    drag.get()?.windowIndex === index ? drag.get().corners : corners
  );
  const center = useDerivedValue(() => getCenter(shownCorners.get()));

  const number = index + 1;
  const status = isEnabled ? width && describeWidth(width) : t('editor.windows.off');
  const caption = [editor.edits.windows.length > 1 && number, status].filter(Boolean).join(' · ');

  function nudgeCorner(cornerIndex, offset) {
    editor.setCorners(index, moveCorners(corners, cornerIndex, offset) ?? corners);
  }

  return (
    <>
      <GuideLine points={shownCorners} view={view} isClosed isDashed={!isEnabled} />
      {caption !== '' && (
        <Marker point={center} view={view}>
          <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={[t('editor.windows.name', { number }), status].filter(Boolean).join(', ')}
            onPress={() => editor.selectWindow(index)}
            style={styles.label}
          >
            <Badge tone="overlay" label={caption} style={isSelected && styles.selectedBadge} />
          </Touchable>
        </Marker>
      )}
      {isSelected &&
        CORNER_NAMES.map((name, cornerIndex) => (
          <CornerHandle
            key={name}
            corners={shownCorners}
            index={cornerIndex}
            view={view}
            onNudge={(offset) => nudgeCorner(cornerIndex, offset)}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center'
  },
  selectedBadge: { backgroundColor: colors.primary }
});
