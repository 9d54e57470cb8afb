import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { updateDraft, useDraftStore } from '../../hooks/useDraftStore';
import { useRecommendation } from '../../hooks/useRecommendation';
import { applySuggestion, describeSuggestedStyle, isSuggestionApplied } from '../../libs/advice';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Notice } from '../Notice';

/** The style of the draft's recommendation, if it has one. */
export function SuggestedStyle() {
  const { t } = useTranslation();
  const suggestion = useRecommendation()?.style;
  const style = useDraftStore((draft) => draft.style);
  if (!suggestion) return null;

  return (
    <Card>
      <View style={styles.text}>
        <View style={styles.label}>
          <Icon name="star" color="primaryDark" size={sizes.iconTiny} />
          <AppText variant="captionStrong" color="primaryDark">
            {t('recommendation.styleTitle')}
          </AppText>
        </View>
        <AppText variant="bodyStrong">{describeSuggestedStyle(suggestion)}</AppText>
        <AppText variant="label" color="textMuted">
          {suggestion.reason}
        </AppText>
      </View>
      {isSuggestionApplied(style, suggestion) ? (
        <Notice tone="success" message={t('recommendation.styleApplied')} />
      ) : (
        <Button
          variant="secondary"
          label={t('recommendation.applyStyle')}
          onPress={() => updateDraft({ style: applySuggestion(style, suggestion) })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs }
});
