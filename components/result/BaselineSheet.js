import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { aspectRatios, radii, spacing } from '../../constants/theme';
import { COLUMN_GAP, useColumnWidth } from '../../hooks/useColumnWidth';
import { formatDayAndTime } from '../../libs/dates';
import { describeStyle } from '../../libs/generation';
import { listVariants } from '../../libs/variants';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { PageFooter } from '../PageFooter';
import { Picture } from '../Picture';
import { Section } from '../Section';
import { SelectionRing } from '../SelectionRing';
import { Touchable } from '../Touchable';

const COLUMN_COUNT = 3;

function VariantOption({ variant, isShown, isSelected, onSelect }) {
  const { t } = useTranslation();
  const width = useColumnWidth(COLUMN_COUNT);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${variant.fabric.name}, ${describeStyle(variant)}`}
      disabled={isShown}
      onPress={() => onSelect(variant)}
      style={[styles.option, { width }]}
    >
      <View>
        <Picture image={{ mediaKey: variant.thumbnailKey }} style={styles.picture} />
        {isShown && <Badge tone="overlay" label={t('result.shown')} style={styles.badge} />}
        {isSelected && <SelectionRing />}
      </View>
      <AppText variant="labelStrong" color={isShown ? 'textMuted' : 'text'}>
        {variant.label}
      </AppText>
    </Touchable>
  );
}

/** Every variant of `previews`, a group per preview. The image `shownKey` cannot be selected. */
export function BaselineSheet({ previews, query, shownKey, baseline, onSelect, onClose }) {
  const { t } = useTranslation();

  const footer = baseline && (
    <Button
      variant="secondary"
      label={t('result.compareWithPhoto')}
      onPress={() => onSelect(null)}
    />
  );

  return (
    <BottomSheet title={t('result.compareWith')} footer={footer} onClose={onClose}>
      {previews.map((preview) => (
        <Section
          key={preview.id}
          title={t(`heading.${preview.heading}.summary`)}
          caption={formatDayAndTime(preview.createdAt)}
        >
          <View role="radiogroup" style={styles.grid}>
            {listVariants(preview).map((variant) => (
              <VariantOption
                key={variant.imageKey}
                variant={variant}
                isShown={variant.imageKey === shownKey}
                isSelected={variant.imageKey === baseline?.imageKey}
                onSelect={onSelect}
              />
            ))}
          </View>
        </Section>
      ))}
      <PageFooter query={query} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: COLUMN_GAP },
  option: { gap: spacing.sm },
  picture: { aspectRatio: aspectRatios.square, borderRadius: radii.control },
  badge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs }
});
