import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { aspectRatios, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { FramingIllustration } from '../illustrations/FramingIllustration';

const TIPS = ['wholeWindow', 'floorAndCeiling', 'light'];

export function PhotoGuide() {
  const { t } = useTranslation();

  return (
    <Card isPadded={false}>
      <View style={styles.illustration}>
        <FramingIllustration />
      </View>
      <View style={styles.content}>
        <AppText variant="title" role="heading">
          {t('photo.heading')}
        </AppText>
        {TIPS.map((tip) => (
          <View key={tip} style={styles.tip}>
            <Icon name="check" color="primary" size={sizes.iconSmall} />
            <AppText color="textMuted" style={styles.tipText}>
              {t(`photo.tips.${tip}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { aspectRatio: aspectRatios.hero },
  content: { gap: spacing.sm, padding: spacing.lg },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tipText: { flex: 1 }
});
