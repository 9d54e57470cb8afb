import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { GENERATION_STAGES, getGenerationPhoto } from '../../libs/generation';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { RoomPhoto } from '../project/RoomPhoto';

function StageMarker({ isDone, isCurrent }) {
  if (isCurrent) return <ActivityIndicator color={colors.primary} />;
  return <Icon name={isDone ? 'check-circle' : 'circle'} color={isDone ? 'success' : 'border'} />;
}

/** The photo and the stage that the server reports for an unfinished generation. */
export function GenerationProgress({ generation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const currentIndex = GENERATION_STAGES.indexOf(generation.stage);

  return (
    <>
      <RoomPhoto photo={getGenerationPhoto(generation)} />
      <Card
        accessible
        role="progressbar"
        aria-label={t(`generation.stage.${generation.stage}`, { context: generation.kind })}
        aria-live="polite"
      >
        <AppText variant="title">
          {t('result.inProgress', { count: generation.variants, context: generation.kind })}
        </AppText>
        {GENERATION_STAGES.map((stage, index) => (
          <View key={stage} style={styles.stage}>
            <View style={styles.marker}>
              <StageMarker isDone={index < currentIndex} isCurrent={index === currentIndex} />
            </View>
            <AppText
              variant={index === currentIndex ? 'bodyStrong' : 'body'}
              color={index > currentIndex ? 'textMuted' : 'text'}
              style={styles.label}
            >
              {t(`generation.stage.${stage}`, { context: generation.kind })}
            </AppText>
          </View>
        ))}
      </Card>
      <AppText variant="label" color="textMuted" isCentered>
        {t(isOnline ? 'result.canLeave' : 'result.offlineProgress')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: { width: sizes.iconLarge, alignItems: 'center' },
  label: { flex: 1 }
});
