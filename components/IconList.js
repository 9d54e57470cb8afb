import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { spacing } from '../constants/theme';

/** A card of short facts. Each of `items` is `{ icon, text, value? }`. */
export function IconList({ items }) {
  return (
    <Card>
      {items.map(({ icon, text, value }) => (
        <View key={text} accessible style={styles.item}>
          <Icon name={icon} color="primary" />
          <AppText style={styles.text}>{text}</AppText>
          {value && <AppText color="textMuted">{value}</AppText>}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 }
});
