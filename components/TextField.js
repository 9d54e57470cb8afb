import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { sizes, spacing } from '../constants/theme';

/** A labelled input with its hint or error below. Other props go to `TextInput`. */
export function TextField({ label, hint, error, isPassword = false, ...inputProps }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  const passwordProps = isPassword && {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={isRevealed ? 'eye-off' : 'eye'}
        label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
        color="textMuted"
        size={sizes.icon}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    )
  };

  return (
    <View style={styles.field}>
      <AppText variant="labelStrong">{label}</AppText>
      <InputBox aria-label={label} hasError={Boolean(error)} {...passwordProps} {...inputProps} />
      {error ? (
        <AppText variant="label" color="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : (
        hint && (
          <AppText variant="label" color="textMuted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs }
});
