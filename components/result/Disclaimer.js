import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function Disclaimer() {
  const { t } = useTranslation();

  return (
    <View style={styles.disclaimer}>
      <Icon name="info" color="textMuted" size={sizes.iconSmall} />
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {t('result.disclaimer')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disclaimer: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 }
});
