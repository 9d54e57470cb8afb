import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { spacing } from '../constants/theme';

/** A titled group. `action` is an optional `{ label, onPress }`, shown beside the title. */
export function Section({ title, caption, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {caption && (
            <AppText variant="label" color="textMuted" aria-live="polite">
              {caption}
            </AppText>
          )}
        </View>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  titles: { flex: 1, gap: spacing.xxs },
  action: { marginVertical: -spacing.sm }
});
