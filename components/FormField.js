import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

/** A `TextField` bound to a react-hook-form field whose error messages are locale keys. */
export function FormField({ control, name, ...fieldProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error }
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && t(error.message)}
      {...fieldProps}
    />
  );
}
