import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Picture } from './Picture';
import { aspectRatios, spacing } from '../constants/theme';

export function HeroCard({ image, onNewProject }) {
  const { t } = useTranslation();

  return (
    <Card isPadded={false}>
      <Picture image={image} style={styles.picture} />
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
