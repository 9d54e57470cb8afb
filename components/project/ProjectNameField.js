import { useTranslation } from 'react-i18next';

import { MAX_PROJECT_NAME_LENGTH } from '../../constants/limits';
import { TextField } from '../TextField';

export function ProjectNameField(fieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('projectName.label')}
      placeholder={t('projectName.placeholder')}
      hint={t('projectName.hint')}
      maxLength={MAX_PROJECT_NAME_LENGTH}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
