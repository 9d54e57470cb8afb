import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorStrip, PrintedColorStrip } from './ColorStrip';
import { ConceptDetails } from './ConceptDetails';
import { spacing } from '../../constants/theme';
import { describeSource, describeSuggestedStyle } from '../../libs/advice';
import { getGenerationPhoto, getOutputImage, joinDetails } from '../../libs/generation';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Comparison } from '../result/Comparison';
import { ResultActions } from '../result/ResultActions';
import { ShareSheet } from '../result/ShareSheet';

function PrintedConcept({ concept, fabric }) {
  const { t } = useTranslation();
  const paragraphs = {
    paint: t('concept.paintSummary', { wall: concept.wall.name, trim: concept.trim.name }),
    window: joinDetails(fabric.name, describeSuggestedStyle(concept.style)),
    furniture: concept.furnitureNotes.join(' '),
    lighting: concept.lightingNotes.join(' ')
  };

  return (
    <>
      <PrintedColorStrip swatches={concept.palette} />
      {Object.entries(paragraphs).map(([topic, text]) => (
        <View key={topic}>
          <AppText variant="captionStrong">{t(`concept.${topic}`)}</AppText>
          <AppText variant="caption">{text}</AppText>
        </View>
      ))}
    </>
  );
}

/** A succeeded room concept: its picture, its palette and its notes. */
export function ConceptResult({ generation, onExpand, onPreviewFabric, onRequestAdvice }) {
  const { t } = useTranslation();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const { concept, fabrics, outputs } = generation;
  const [{ imageKey }] = outputs;
  const photo = getGenerationPhoto(generation);
  const image = getOutputImage(generation, outputs[0]);

  return (
    <>
      <Comparison
        photo={photo}
        windowCorners={generation.windowCorners}
        left={{ image: photo, label: t('result.before') }}
        right={{ image, label: t('result.after') }}
        onExpand={() => onExpand(image, concept.name)}
      />
      <View style={styles.details}>
        <Card isPadded={false}>
          <ColorStrip swatches={concept.palette} />
          <View style={styles.titles}>
            <AppText variant="title" role="heading">
              {concept.name}
            </AppText>
            <AppText>{concept.summary}</AppText>
            <AppText variant="label" color="textMuted">
              {`${describeSource(generation.direction)} ${t('concept.pictureNote')}`}
            </AppText>
          </View>
        </Card>
        <ResultActions
          kind="concept"
          imageKey={imageKey}
          onShare={() => setIsShareSheetOpen(true)}
          onRequestAdvice={onRequestAdvice}
        />
        <ConceptDetails concept={concept} fabric={fabrics[0]} onPreviewFabric={onPreviewFabric} />
      </View>
      {isShareSheetOpen && (
        <ShareSheet
          heading={t('concept.shareTitle')}
          photo={photo}
          imageKey={imageKey}
          title={concept.name}
          subtitle={concept.summary}
          details={<PrintedConcept concept={concept} fabric={fabrics[0]} />}
          onClose={() => setIsShareSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  titles: { gap: spacing.xs, padding: spacing.lg }
});
