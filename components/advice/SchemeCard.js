import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorStrip } from './ColorStrip';
import { colors, sizes, spacing } from '../../constants/theme';
import { listSwatches } from '../../libs/advice';
import { joinFabricNames } from '../../libs/generation';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SwatchDots } from '../fabric/SwatchDot';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function SchemeCard({ scheme, fabrics, onPress }) {
  const { t } = useTranslation();

  return (
    <Card isPadded={false} style={styles.card}>
      <ColorStrip swatches={listSwatches(scheme)} />
      <Touchable accessibilityHint={t('schemes.cardHint')} onPress={onPress} style={styles.body}>
        <View style={styles.titles}>
          <AppText variant="heading">{scheme.name}</AppText>
          <AppText variant="label" color="textMuted">
            {scheme.reason}
          </AppText>
        </View>
        <View style={styles.fabrics}>
          <SwatchDots fabrics={fabrics} />
          <AppText variant="caption" style={styles.names}>
            {joinFabricNames(fabrics)}
          </AppText>
          <Icon name="chevron-right" color="textMuted" />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Without an edge, an off-white swatch would merge with the page.
  card: { borderWidth: sizes.border, borderColor: colors.border },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titles: { gap: spacing.xxs },
  fabrics: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 }
});
