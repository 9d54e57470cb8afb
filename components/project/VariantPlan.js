import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_VARIANT_COUNT } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { planVariants } from '../../libs/style';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SwatchDot } from '../fabric/SwatchDot';
import { Notice } from '../Notice';
import { SegmentedControl } from '../SegmentedControl';

/** The variant count, what each variant will show, and any fabric that the count leaves out. */
export function VariantPlan({ fabrics, style, variantCount, onChangeCount }) {
  const { t } = useTranslation();
  const omittedNames = fabrics.slice(variantCount).map((fabric) => fabric.name);
  const countOptions = Array.from({ length: MAX_VARIANT_COUNT }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
    accessibilityLabel: t('review.previewCount', { count: index + 1 })
  }));

  return (
    <Card>
      <SegmentedControl
        label={t('review.countLabel')}
        options={countOptions}
        value={variantCount}
        onChange={onChangeCount}
      />
      {planVariants(fabrics, style, variantCount).map(({ fabric, openingState }, index) => (
        <View key={index} accessible style={styles.variant}>
          <SwatchDot fabric={fabric} />
          <AppText variant="bodyStrong" style={styles.name}>
            {fabric.name}
          </AppText>
          <AppText color="textMuted">{t(`openingState.${openingState}.label`)}</AppText>
        </View>
      ))}
      {omittedNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('review.omitted', {
            count: omittedNames.length,
            first: omittedNames[0],
            second: omittedNames[1],
            total: fabrics.length
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  variant: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 }
});
