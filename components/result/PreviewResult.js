import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaselinePicker } from './BaselinePicker';
import { Comparison } from './Comparison';
import { ResultActions } from './ResultActions';
import { ShareSheet } from './ShareSheet';
import { VariantPicker } from './VariantPicker';
import { spacing } from '../../constants/theme';
import { getGenerationPhoto } from '../../libs/draft';
import { describeStyle, listVariants } from '../../libs/generation';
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
  const [baselineKey, setBaselineKey] = useState(null);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);

  const photo = getGenerationPhoto(generation);
  const variants = listVariants(generation);
  const variant = variants[selectedIndex];
  const otherVariants = variants.filter((other) => other !== variant);
  const baseline = otherVariants.find(({ imageKey }) => imageKey === baselineKey);
  const image = {
    ...photo,
    mediaKey: variant.imageKey,
    placeholder: { mediaKey: variant.thumbnailKey }
  };
  const styleSummary = describeStyle({ ...generation, openingState: variant.openingState });

  const panes = baseline
    ? {
        left: { image: { mediaKey: baseline.imageKey }, label: baseline.label },
        right: { image, label: variant.label }
      }
    : {
        left: { image: photo, label: t('result.before') },
        right: { image, label: t('result.after') }
      };

  return (
    <>
      <Comparison photo={photo} {...panes} onExpand={() => onExpand(image, variant.label)} />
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
        {otherVariants.length > 0 && (
          <BaselinePicker
            variants={otherVariants}
            baselineKey={baseline?.imageKey ?? null}
            onSelect={setBaselineKey}
          />
        )}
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
  titles: { flexGrow: 1, flexBasis: '50%' }
});
