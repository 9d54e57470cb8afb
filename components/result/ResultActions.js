import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useImageSaving } from '../../hooks/useImageExport';
import { RoundButton } from '../RoundButton';

const ADVICE_ICONS = { concept: 'home', scheme: 'droplet' };

function SaveButton({ imageKey }) {
  const { t } = useTranslation();
  const saving = useImageSaving(imageKey);

  return (
    <RoundButton
      icon="download"
      label={t('result.save')}
      isLoading={saving.isPending}
      onPress={() => saving.mutate()}
    />
  );
}

/** The actions on a result of `kind`. Save needs `imageKey`, and Regenerate `onRegenerate`. */
export function ResultActions({ kind, imageKey, onShare, onRegenerate, onRequestAdvice }) {
  const { t } = useTranslation();

  return (
    <View style={styles.actions}>
      {imageKey && <SaveButton imageKey={imageKey} />}
      <RoundButton icon="share-2" label={t('result.share')} onPress={onShare} />
      {onRegenerate && (
        <RoundButton
          icon="refresh-cw"
          label={t('result.regenerate')}
          onPress={onRegenerate}
          style={styles.longLabel}
        />
      )}
      {Object.entries(ADVICE_ICONS).map(([adviceKind, icon]) => (
        <RoundButton
          key={adviceKind}
          icon={adviceKind === kind ? 'compass' : icon}
          label={t(adviceKind === kind ? 'advice.newDirection' : `generation.kind.${adviceKind}`)}
          onPress={() => onRequestAdvice(adviceKind)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: -spacing.sm },
  // With five buttons on a small phone, an equal share would break the word.
  longLabel: { flex: 1.25 }
});
