import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToolButton } from './ToolButton';
import { ToolRow } from './ToolRow';
import { BRUSH_COLORS, BRUSH_MODES_BY_TOOL, BRUSH_RADII } from '../../constants/editor';
import { colors, radii, sizes } from '../../constants/theme';

const BRUSH_SIZES = Object.keys(BRUSH_RADII);

function Dot({ color, diameter = sizes.iconSmall }) {
  return (
    <View style={styles.dotFrame}>
      <View
        style={[styles.dot, { width: diameter, height: diameter, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

export function BrushTools({ editor: { tool, brush, changeBrush } }) {
  const { t } = useTranslation();
  const nextSize = BRUSH_SIZES[(BRUSH_SIZES.indexOf(brush.size) + 1) % BRUSH_SIZES.length];

  return (
    <ToolRow hint={t(`editor.brush.${brush.mode}Hint`)}>
      {BRUSH_MODES_BY_TOOL[tool].map((mode) => (
        <ToolButton
          key={mode}
          label={t(`editor.brush.${mode}`)}
          isSelected={mode === brush.mode}
          onPress={() => changeBrush({ mode })}
        >
          <Dot color={BRUSH_COLORS[mode]} />
        </ToolButton>
      ))}
      <ToolButton
        label={t(`editor.brush.sizes.${brush.size}`)}
        onPress={() => changeBrush({ size: nextSize })}
      >
        <Dot color="text" diameter={BRUSH_RADII[brush.size]} />
      </ToolButton>
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  dotFrame: { height: sizes.icon, justifyContent: 'center' },
  dot: { borderRadius: radii.round }
});
