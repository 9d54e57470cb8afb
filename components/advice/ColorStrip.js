import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { chooseTextColor } from '../../libs/advice';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

function SwatchText({ hex, variant, children }) {
  return (
    <AppText
      variant={variant}
      color={chooseTextColor(hex)}
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}

/** `swatches`, each `{ name, hex }`, from edge to edge. A pressed one widens and shows both. */
export function ColorStrip({ swatches }) {
  const [selectedHex, setSelectedHex] = useState(null);

  return (
    <View style={styles.strip}>
      {swatches.map(({ name, hex }) => {
        const isSelected = hex === selectedHex;
        return (
          <Touchable
            key={hex}
            aria-label={`${name}, ${hex}`}
            onPress={() => setSelectedHex(isSelected ? null : hex)}
            style={[styles.swatch, isSelected && styles.selected, { backgroundColor: hex }]}
          >
            {isSelected && (
              <>
                <SwatchText hex={hex} variant="captionStrong">
                  {name}
                </SwatchText>
                <SwatchText hex={hex} variant="caption">
                  {hex}
                </SwatchText>
              </>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

/** The strip for a shared picture, where nothing can be pressed: each code is below its color. */
export function PrintedColorStrip({ swatches }) {
  return (
    <View style={styles.strip}>
      {swatches.map(({ hex }) => (
        <View key={hex} style={styles.column}>
          <View style={[styles.printedSwatch, { backgroundColor: hex }]} />
          <AppText variant="code" color="textMuted" isCentered allowFontScaling={false}>
            {hex}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  swatch: {
    flexGrow: 1,
    flexBasis: 0,
    height: sizes.colorStrip,
    alignItems: 'center',
    justifyContent: 'center'
  },
  selected: { flexBasis: 'auto', paddingHorizontal: spacing.xs },
  column: { flex: 1, gap: spacing.xxs },
  printedSwatch: { height: sizes.touchTarget }
});
