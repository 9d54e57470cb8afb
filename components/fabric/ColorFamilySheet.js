import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLOR_FAMILY_SAMPLES } from '../../constants/fabrics';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { COLUMN_GAP, useColumnWidth } from '../../hooks/useColumnWidth';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { SelectionRing } from '../SelectionRing';
import { Touchable } from '../Touchable';

const COLUMN_COUNT = 4;

export function ColorFamilySheet({ value, onSelect, onClose }) {
  const { t } = useTranslation();
  const width = useColumnWidth(COLUMN_COUNT);

  return (
    <BottomSheet
      title={t('fabric.colorTitle')}
      onClose={onClose}
      footer={
        <Button variant="secondary" label={t('fabric.allColors')} onPress={() => onSelect(null)} />
      }
    >
      <View role="radiogroup" style={styles.grid}>
        {Object.entries(COLOR_FAMILY_SAMPLES).map(([colorFamily, backgroundColor]) => (
          <Touchable
            key={colorFamily}
            role="radio"
            aria-checked={colorFamily === value}
            onPress={() => onSelect(colorFamily)}
            style={[styles.option, { width }]}
          >
            <View>
              <View style={[styles.sample, { backgroundColor }]} />
              {colorFamily === value && <SelectionRing />}
            </View>
            <AppText variant="label" isCentered>
              {t(`colorFamily.${colorFamily}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: COLUMN_GAP },
  option: { gap: spacing.sm },
  sample: {
    height: sizes.roundButton,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border
  }
});
