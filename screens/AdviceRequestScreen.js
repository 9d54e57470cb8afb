import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { ChargeFooter } from '../components/ChargeFooter';
import { Picture } from '../components/Picture';
import { DirectionPicker } from '../components/project/DirectionPicker';
import { ScrollScreen } from '../components/Screen';
import { CREDITS_PER_ADVICE, MIN_MATCHING_FABRIC_COUNT } from '../constants/limits';
import { aspectRatios, spacing } from '../constants/theme';
import { useAdviceSubmission } from '../hooks/useAdviceSubmission';
import { useInterpretation } from '../hooks/useInterpretation';
import { useMe } from '../hooks/useMe';
import { formatDirection, parseDirection } from '../libs/style';
import { ROUTES } from '../navigation/routes';

/** The user must see what was understood before any charge. */
function getBlockedReasonKey(interpretation) {
  if (interpretation === null) return null;
  if (interpretation.isError) return 'interpretation.required';
  if (!interpretation.isCurrent) return 'interpretation.pending';
  const isTooNarrow = interpretation.data.matchingFabricCount < MIN_MATCHING_FABRIC_COUNT;
  return isTooNarrow ? 'interpretation.loosen' : null;
}

/** Takes a direction and shows the cost. `kind` is 'scheme' or 'concept'. */
export function AdviceRequestScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { kind, projectId, photoKey, initialDirection } = route.params;
  const [direction, setDirection] = useState(parseDirection(initialDirection));
  const interpretation = useInterpretation(direction);
  const { data: me } = useMe();
  const submission = useAdviceSubmission();

  useLayoutEffect(() => {
    navigation.setOptions({ title: t(`generation.kind.${kind}`) });
  }, [kind, navigation, t]);

  const blockedReasonKey = getBlockedReasonKey(interpretation);
  const isNothingUnderstood = interpretation?.isCurrent && interpretation.data.terms.length === 0;

  function submit() {
    submission.mutate(
      { kind, projectId, direction: isNothingUnderstood ? null : formatDirection(direction) },
      { onSuccess: ({ id }) => navigation.replace(ROUTES.result, { generationId: id }) }
    );
  }

  const footer = (
    <ChargeFooter
      label={t(isNothingUnderstood ? 'advice.submitWithoutDirection' : `advice.${kind}.submit`)}
      cost={CREDITS_PER_ADVICE}
      balance={me?.quotaBalance}
      blockedReason={blockedReasonKey && t(blockedReasonKey)}
      mutation={submission}
      onPress={submit}
      onGetMore={() => navigation.navigate(ROUTES.store)}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      <Card isPadded={false}>
        <Picture image={{ mediaKey: photoKey }} label={t('photo.preview')} style={styles.photo} />
        <View style={styles.text}>
          <AppText variant="title" role="heading">
            {t(`advice.${kind}.heading`)}
          </AppText>
          <AppText color="textMuted">{t(`advice.${kind}.description`)}</AppText>
        </View>
      </Card>
      <DirectionPicker
        direction={direction}
        interpretation={interpretation}
        noneDescription={t('advice.noDirection')}
        onChange={setDirection}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: aspectRatios.banner },
  text: { gap: spacing.xs, padding: spacing.lg }
});
