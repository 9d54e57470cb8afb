import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_MATCHING_FABRIC_COUNT } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Notice } from '../Notice';

/** Shows what was understood of a direction. `interpretation` comes from `useInterpretation`. */
export function Interpretation({ interpretation: { data, isError, refetch } }) {
  const { t } = useTranslation();

  if (isError) {
    const action = { label: t('common.tryAgain'), onPress: () => refetch() };
    return <Notice tone="error" message={t('interpretation.failed')} action={action} />;
  }
  if (!data) return null;
  if (data.terms.length === 0) {
    return (
      <Notice
        tone="warning"
        title={t('interpretation.nothing')}
        message={t('interpretation.nothingHint')}
      />
    );
  }

  return (
    <>
      <View accessible aria-live="polite" style={styles.terms}>
        <AppText variant="label" color="textMuted">
          {t('interpretation.understood')}
        </AppText>
        {data.terms.map(({ kind, label, isExcluded }) => (
          <Badge
            key={label}
            tone={isExcluded ? 'error' : 'success'}
            label={
              isExcluded
                ? t('interpretation.excluded', {
                    context: kind,
                    label: kind === 'style' ? label : label.toLowerCase()
                  })
                : label
            }
          />
        ))}
      </View>
      {data.matchingFabricCount < MIN_MATCHING_FABRIC_COUNT && (
        <Notice tone="warning" message={t('interpretation.tooNarrow')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  terms: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm }
});
