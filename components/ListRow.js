import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Skeleton } from './Skeleton';
import { radii, sizes, spacing } from '../constants/theme';

/** A card with a title and subtitle between optional elements; a chevron marks it as a button. */
export function ListRow({ title, subtitle, badge, leading, trailing, ...cardProps }) {
  return (
    <Card isPadded={false} style={styles.row} {...cardProps}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="label" color="textMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        {badge && <View style={styles.badge}>{badge}</View>}
      </View>
      {trailing}
      {cardProps.onPress && <Icon name="chevron-right" color="textMuted" />}
    </Card>
  );
}

export function ListRowSkeletons({ count }) {
  return (
    <View style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} isPadded={false} style={styles.row}>
          <Skeleton style={styles.thumbnail} />
          <View style={[styles.text, styles.list]}>
            <Skeleton style={styles.title} />
            <Skeleton style={styles.subtitle} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  badge: { alignItems: 'flex-start', paddingTop: spacing.xxs },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.control },
  title: { width: '60%' },
  subtitle: { width: '40%' }
});
