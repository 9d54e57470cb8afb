import { z } from 'zod';

// Each message is a locale key; `FormField` translates it.
const email = z.string().trim().pipe(z.email('validation.email'));

export const signInSchema = z.object({
  email,
  password: z.string().min(1, 'validation.passwordRequired')
});
