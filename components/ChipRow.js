import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';

/** One line of chips that scrolls past the page margins to the edges of the screen. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg }
});
