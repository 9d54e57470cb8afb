import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaselinePicker } from './BaselinePicker';
import { Comparison } from './Comparison';
import { ResultActions } from './ResultActions';
import { ShareSheet } from './ShareSheet';
import { VariantPicker } from './VariantPicker';
import { spacing } from '../../constants/theme';
import { describeStyle, getGenerationPhoto, getOutputImage } from '../../libs/generation';
import { describeDifference, listVariants } from '../../libs/variants';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** A succeeded preview: the comparison, its variants and what can be done with them. */
export function PreviewResult({
  generation,
  onExpand,
  onRegenerate,
  onAdjust,
  onChangeFabrics,
  onRequestAdvice
}) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [chosenBaseline, setChosenBaseline] = useState(null);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);

  const photo = getGenerationPhoto(generation);
  const variants = listVariants(generation);
  const variant = variants[selectedIndex];
  const baseline = chosenBaseline?.imageKey === variant.imageKey ? null : chosenBaseline;
  const image = getOutputImage(generation, variant);
  const styleSummary = describeStyle(variant);

  const panes = baseline
    ? {
        left: {
          image: getOutputImage(generation, baseline),
          label: describeDifference(baseline, variant)
        },
        right: { image, label: describeDifference(variant, baseline) }
      }
    : {
        left: { image: photo, label: t('result.before') },
        right: { image, label: t('result.after') }
      };

  return (
    <>
      <Comparison
        photo={photo}
        windowCorners={generation.windowCorners}
        {...panes}
        onExpand={() => onExpand(image, variant.label)}
      />
      <View style={styles.details}>
        <View style={styles.summary}>
          <View style={styles.titles}>
            <AppText variant="title" role="heading">
              {variant.fabric.name}
            </AppText>
            <AppText variant="label" color="textMuted">
              {styleSummary}
            </AppText>
          </View>
          <VariantPicker
            variants={variants}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
        </View>
        <BaselinePicker
          generation={generation}
          variant={variant}
          baseline={baseline}
          onSelect={setChosenBaseline}
        />
        <ResultActions
          kind="preview"
          imageKey={variant.imageKey}
          onRegenerate={onRegenerate}
          onShare={() => setIsShareSheetOpen(true)}
          onRequestAdvice={onRequestAdvice}
        />
        <Button variant="secondary" label={t('result.changeFabrics')} onPress={onChangeFabrics} />
        <Button variant="link" icon="crop" label={t('editor.adjustLabel')} onPress={onAdjust} />
      </View>
      {isShareSheetOpen && (
        <ShareSheet
          heading={t('share.title')}
          photo={photo}
          imageKey={variant.imageKey}
          title={variant.fabric.name}
          subtitle={styleSummary}
          onClose={() => setIsShareSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.lg },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  titles: { flexGrow: 1, flexBasis: '45%' }
});
