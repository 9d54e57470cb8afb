import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../constants/theme';

/** A label and its value on one line. */
export function DetailRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="textMuted">{label}</AppText>
      <AppText style={styles.value}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  value: { flex: 1, textAlign: 'right' }
});
