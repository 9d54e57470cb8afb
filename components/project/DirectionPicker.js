import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_DIRECTION_LENGTH } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { DIRECTION_PRESETS } from '../../constants/treatments';
import { Interpretation } from '../advice/Interpretation';
import { Chip } from '../Chip';
import { Section } from '../Section';
import { TextField } from '../TextField';

const CHOICES = [...DIRECTION_PRESETS, 'custom'];

/**
 * `direction` is `{ choice, text }`, and `interpretation` the result of `useInterpretation` for it.
 * Pressing the selected choice clears it and keeps the text.
 */
export function DirectionPicker({ direction, interpretation, noneDescription, onChange }) {
  const { t } = useTranslation();
  const { choice, text } = direction;

  return (
    <Section
      title={t('direction.title')}
      caption={choice ? t(`direction.${choice}.description`) : noneDescription}
    >
      <View style={styles.choices}>
        {CHOICES.map((value) => (
          <Chip
            key={value}
            label={t(`direction.${value}.label`)}
            isSelected={value === choice}
            onPress={() => onChange({ text, choice: value === choice ? null : value })}
          />
        ))}
      </View>
      {choice === 'custom' && (
        <TextField
          label={t('direction.textLabel')}
          placeholder={t('direction.placeholder')}
          hint={t('direction.characterCount', { number: text.length, total: MAX_DIRECTION_LENGTH })}
          value={text}
          onChangeText={(value) => onChange({ choice, text: value })}
          maxLength={MAX_DIRECTION_LENGTH}
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
        />
      )}
      {interpretation && <Interpretation interpretation={interpretation} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm }
});
