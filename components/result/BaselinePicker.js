import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

/** Chooses what the selected variant is compared with: another variant, or the photo (null). */
export function BaselinePicker({ variants, baselineKey, onSelect }) {
  const { t } = useTranslation();
  const options = [{ imageKey: null, label: t('result.originalPhoto') }, ...variants];

  return (
    <ChipRow>
      <AppText variant="label" color="textMuted">
        {t('result.compareWith')}
      </AppText>
      {options.map(({ imageKey, label }) => (
        <Chip
          key={imageKey}
          role="radio"
          label={label}
          isSelected={imageKey === baselineKey}
          onPress={() => onSelect(imageKey)}
        />
      ))}
    </ChipRow>
  );
}
