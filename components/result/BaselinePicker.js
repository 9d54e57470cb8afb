import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaselineSheet } from './BaselineSheet';
import { spacing } from '../../constants/theme';
import { useProjectPreviews } from '../../hooks/useGenerations';
import { describeDifference } from '../../libs/variants';
import { AppText } from '../AppText';
import { Chip } from '../Chip';

/**
 * Chooses the `baseline` that `variant` is compared with: another variant of the project, or null
 * for the photo. Renders nothing while the project has no other variant.
 */
export function BaselinePicker({ generation, variant, baseline, onSelect }) {
  const { t } = useTranslation();
  const { query, previews } = useProjectPreviews(generation);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (previews.length === 1 && generation.outputs.length === 1 && !query.hasNextPage) return null;

  const label = baseline ? describeDifference(baseline, variant) : t('result.originalPhoto');

  function selectAndClose(value) {
    setIsSheetOpen(false);
    onSelect(value);
  }

  return (
    <View style={styles.row}>
      <AppText variant="label" color="textMuted">
        {t('result.compareWith')}
      </AppText>
      <Chip
        role="button"
        label={label}
        aria-label={`${t('result.compareWith')}: ${label}`}
        trailingIcon="chevron-down"
        isSelected={baseline !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BaselineSheet
          previews={previews}
          query={query}
          shownKey={variant.imageKey}
          baseline={baseline}
          onSelect={selectAndClose}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm }
});
