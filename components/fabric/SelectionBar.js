import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwatchDot } from './SwatchDot';
import { MAX_FABRIC_COUNT } from '../../constants/limits';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function SelectionBar({ fabrics, onRemove, onContinue }) {
  const { t } = useTranslation();
  const isEmpty = fabrics.length === 0;

  return (
    <View style={styles.bar}>
      {fabrics.map((fabric) => (
        <Touchable
          key={fabric.id}
          aria-label={t('fabric.removeNamed', { name: fabric.name })}
          onPress={() => onRemove(fabric)}
          style={styles.dot}
        >
          <SwatchDot fabric={fabric} />
          <View style={styles.removeMark}>
            <Icon name="x" color="onPrimary" size={sizes.iconTiny} />
          </View>
        </Touchable>
      ))}
      <AppText
        variant="label"
        color="textMuted"
        aria-live="polite"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.count}
      >
        {t(isEmpty ? 'fabric.required' : 'fabric.selectedCount', {
          number: fabrics.length,
          total: MAX_FABRIC_COUNT
        })}
      </AppText>
      <Button
        label={t('common.continue')}
        isDisabled={isEmpty}
        onPress={onContinue}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  dot: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  removeMark: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.sm,
    padding: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.textMuted
  },
  count: { flex: 1, marginRight: spacing.xs },
  button: { minWidth: '36%' }
});
