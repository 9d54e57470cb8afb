import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Picture } from '../Picture';

export function SwatchDot({ fabric, style }) {
  return (
    <Picture
      image={{ path: fabric.swatchUrl }}
      style={[styles.dot, { backgroundColor: fabric.hex }, style]}
    />
  );
}

export function SwatchDots({ fabrics }) {
  return (
    <View style={styles.row}>
      {fabrics.map((fabric) => (
        <SwatchDot key={fabric.id} fabric={fabric} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  dot: {
    width: sizes.swatchDot,
    height: sizes.swatchDot,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border
  }
});
