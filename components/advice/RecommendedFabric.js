import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { SelectionRing } from '../SelectionRing';
import { Thumbnail } from '../Thumbnail';
import { Touchable } from '../Touchable';

export function RecommendedFabric({ fabric, reason, isSelected, onToggle, onShowDetails }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${fabric.name}: ${reason}`}
        onPress={() => onToggle(fabric)}
        style={styles.choice}
      >
        <View>
          <Thumbnail image={{ path: fabric.swatchUrl }} size={sizes.emblem} />
          {isSelected && <SelectionRing />}
        </View>
        <View style={styles.text}>
          <View style={styles.title}>
            <AppText variant="bodyStrong" style={styles.name}>
              {fabric.name}
            </AppText>
            {isSelected && <Icon name="check" color="primary" size={sizes.iconSmall} />}
          </View>
          <AppText variant="label">{reason}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(`opacity.${fabric.opacity}.label`)}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="info"
        label={t('fabric.showDetails', { name: fabric.name })}
        color="textMuted"
        size={sizes.iconSmall}
        onPress={() => onShowDetails(fabric)}
        style={styles.details}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  details: { marginRight: -spacing.md, marginLeft: -spacing.xs }
});
