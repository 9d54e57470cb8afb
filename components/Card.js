import { StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable';
import { colors, radii, shadows, spacing } from '../constants/theme';

/** A white surface; a button if it has `onPress`. */
export function Card({ isPadded = true, style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, isPadded && styles.padded, style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card
  },
  padded: { padding: spacing.lg, gap: spacing.md }
});
