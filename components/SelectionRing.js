import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme';

/** Outlines its parent from outside, so that selecting a picture neither covers nor resizes it. */
export function SelectionRing() {
  return <View style={styles.ring} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -spacing.xs,
    pointerEvents: 'none',
    borderRadius: radii.control + spacing.xs,
    borderWidth: sizes.selectionBorder,
    borderColor: colors.primary
  }
});
