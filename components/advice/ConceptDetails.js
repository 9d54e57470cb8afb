import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { describeSuggestedStyle } from '../../libs/advice';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../Section';
import { Thumbnail } from '../Thumbnail';

function SampleRow({ sample, caption, title, note }) {
  return (
    <View accessible style={styles.sampleRow}>
      {sample}
      <View style={styles.text}>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="label">{note}</AppText>
      </View>
    </View>
  );
}

function PaintRow({ surface, paint }) {
  const { t } = useTranslation();

  return (
    <SampleRow
      sample={<View style={[styles.paint, { backgroundColor: paint.hex }]} />}
      caption={t(`concept.${surface}`, { hex: paint.hex })}
      title={paint.name}
      note={paint.note}
    />
  );
}

function NoteSection({ title, notes }) {
  return (
    <Section title={title}>
      <Card>
        {notes.map((note) => (
          <View key={note} style={styles.note}>
            <View style={styles.bullet} />
            <AppText style={styles.text}>{note}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

/** The written part of a room concept: paint, window treatment, furniture and lighting. */
export function ConceptDetails({ concept, fabric, onPreviewFabric }) {
  const { t } = useTranslation();

  return (
    <>
      <Section title={t('concept.paint')}>
        <Card>
          <PaintRow surface="wall" paint={concept.wall} />
          <PaintRow surface="trim" paint={concept.trim} />
        </Card>
      </Section>
      <Section title={t('concept.window')}>
        <Card>
          <SampleRow
            sample={<Thumbnail image={{ path: fabric.swatchUrl }} />}
            caption={t(`opacity.${fabric.opacity}.label`)}
            title={fabric.name}
            note={`${concept.fabric.reason}.`}
          />
          <View style={styles.style}>
            <AppText variant="labelStrong">{describeSuggestedStyle(concept.style)}</AppText>
            <AppText variant="label">{concept.style.reason}</AppText>
          </View>
          <Button variant="secondary" label={t('concept.preview')} onPress={onPreviewFabric} />
        </Card>
      </Section>
      <NoteSection title={t('concept.furniture')} notes={concept.furnitureNotes} />
      <NoteSection title={t('concept.lighting')} notes={concept.lightingNotes} />
    </>
  );
}

const BULLET_SIZE = spacing.xs + spacing.xxs;

const styles = StyleSheet.create({
  sampleRow: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  style: { gap: spacing.xxs },
  paint: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border
  },
  note: { flexDirection: 'row', gap: spacing.md },
  bullet: {
    width: BULLET_SIZE,
    height: BULLET_SIZE,
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.primary
  }
});
