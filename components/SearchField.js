import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { MAX_SEARCH_LENGTH } from '../constants/limits';
import { sizes } from '../constants/theme';

export function SearchField({ label, value, onChangeText, style }) {
  const { t } = useTranslation();

  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={style}
      leading={<Icon name="search" color="textMuted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="x"
            label={t('common.clearSearch')}
            color="textMuted"
            size={sizes.icon}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
