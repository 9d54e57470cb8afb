import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useIsOnline } from './useIsOnline';

/** The server's errors that belong beside a field. Each `message` is a locale key. */
const FIELD_ERRORS_BY_CODE = {
  invalid_code: { name: 'code', message: 'errors.invalid_code' },
  wrong_password: { name: 'currentPassword', message: 'errors.wrong_password' },
  password_unchanged: { name: 'newPassword', message: 'errors.password_unchanged' },
  // The server's e-mail rules are the only ones that are stricter than the app's.
  validation_failed: { name: 'email', message: 'validation.email' }
};

/**
 * A react-hook-form whose `submit` validates the values and awaits `onSubmit(values)`. It does
 * nothing offline or during a submission. `error` is a failure that belongs to no field.
 */
export function useAccountForm({ schema, defaultValues, onSubmit }) {
  const isOnline = useIsOnline();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [error, setError] = useState(null);
  // `formState.isSubmitting` changes only with the next render, which a double tap can precede.
  const isLocked = useRef(false);

  async function sendValues(values) {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (submitError) {
      const { name, message } = FIELD_ERRORS_BY_CODE[submitError.code] ?? {};
      if (name in defaultValues) form.setError(name, { message }, { shouldFocus: true });
      else setError(submitError);
    }
  }

  async function submit() {
    if (!isOnline || isLocked.current) return;
    isLocked.current = true;
    setError(null);
    await form.handleSubmit(sendValues)();
    isLocked.current = false;
  }

  const { control, getValues, setFocus } = form;
  return { control, getValues, setFocus, submit, error, isSubmitting: form.formState.isSubmitting };
}
