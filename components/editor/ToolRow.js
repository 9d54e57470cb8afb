import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '../../constants/theme';
import { AppText } from '../AppText';

/** A tool's instruction over its `ToolButton` children. */
export function ToolRow({ hint, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.hint}>
        <AppText variant="label" color="textMuted" isCentered aria-live="polite">
          {hint}
        </AppText>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  // Every hint takes two lines, so that the photo keeps its size from tool to tool.
  hint: { minHeight: 2 * typography.label.lineHeight, justifyContent: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.xs }
});
