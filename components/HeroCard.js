import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Picture } from './Picture';
import { SAMPLE_PREVIEW } from '../constants/sampleRooms';
import { aspectRatios, spacing } from '../constants/theme';
import { getCropPosition } from '../libs/framing';
import { getOutputImage } from '../libs/generation';

function HeroPicture({ generation }) {
  if (!generation) return <Picture image={SAMPLE_PREVIEW} style={styles.picture} />;
  const image = getOutputImage(generation, generation.outputs[0]);
  const position = getCropPosition(image, generation.windowCorners, aspectRatios.hero);
  return <Picture image={image} contentPosition={position} style={styles.picture} />;
}

/** Shows the first output of `generation`, or a sample without one. */
export function HeroCard({ generation, onNewProject }) {
  const { t } = useTranslation();

  return (
    <Card isPadded={false}>
      <HeroPicture generation={generation} />
      <View style={styles.content}>
        <AppText variant="display" role="heading">
          {t('home.heading')}
        </AppText>
        <AppText color="textMuted">{t('home.tagline')}</AppText>
        <Button
          icon="camera"
          label={t('home.newProject')}
          onPress={onNewProject}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: aspectRatios.hero },
  content: { gap: spacing.xs, padding: spacing.lg },
  button: { marginTop: spacing.sm }
});
