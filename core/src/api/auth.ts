import { z } from 'zod';
import { LIMITS } from '../limits';
import { emailSchema } from '../model/fields';
import { userSchema } from '../model/organisation';

const { min, max } = LIMITS.passwordCharacters;

export const newPasswordSchema = z.string().min(min, `Use at least ${min} characters.`).max(max);

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.').max(max),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const signInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type SignIn = z.infer<typeof signInSchema>;
