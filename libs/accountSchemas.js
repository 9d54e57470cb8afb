import { z } from 'zod';

import { CODE_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../constants/limits';

// The server counts code points, and `length` would count an emoji twice.
const countCharacters = (text) => [...text].length;

// Each message is a locale key; `FormField` translates it.
const email = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'validation.email');
const code = z.string().length(CODE_LENGTH, 'validation.code');
const password = z
  .string()
  .refine((text) => countCharacters(text) <= MAX_PASSWORD_LENGTH, 'validation.passwordTooLong');
const existingPassword = password.min(1, 'validation.passwordRequired');
const newPassword = password.refine(
  (text) => countCharacters(text) >= MIN_PASSWORD_LENGTH,
  'validation.passwordTooShort'
);

export const signInSchema = z.object({ email, password: existingPassword });

export const signUpSchema = z.object({ email, password: newPassword, role: z.string() });

export const verifyEmailSchema = z.object({ code });

export const forgotPasswordSchema = z.object({ email });

export const resetPasswordSchema = z.object({ code, newPassword });

export const changePasswordSchema = z
  .object({ currentPassword: existingPassword, newPassword, repeatedPassword: z.string() })
  .refine((values) => values.newPassword !== values.currentPassword, {
    path: ['newPassword'],
    message: 'errors.password_unchanged'
  })
  .refine((values) => values.repeatedPassword === values.newPassword, {
    path: ['repeatedPassword'],
    message: 'validation.passwordMismatch'
  });

/** Returns the code within typed or pasted `text`, such as "123 456". */
export function extractCode(text) {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
