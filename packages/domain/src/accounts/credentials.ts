import { userSchema } from '@ironcue/domain/accounts/user';
import { LIMITS } from '@ironcue/domain/limits';
import { because } from '@ironcue/domain/problems';
import { z } from 'zod';

export const emailSchema = z
  .string(because('bad_email'))
  .trim()
  .toLowerCase()
  .max(254, { abort: true, ...because('bad_email') })
  .check(z.email(because('bad_email')));

export const passwordSchema = z
  .string(because('password_length'))
  .min(LIMITS.password.min, because('password_length'))
  .max(LIMITS.password.max, because('password_length'));

/** A password that is checked, not chosen: a short one is simply wrong. */
const currentPasswordSchema = z
  .string(because('required'))
  .min(1, because('required'))
  .max(LIMITS.password.max, because('password_length'));

export const codeSchema = z
  .string(because('bad_code'))
  .overwrite(code => code.replace(/\s/g, ''))
  .regex(/^\d{6}$/, because('bad_code'));

export const emailOnlySchema = z.object({ email: emailSchema });

export const passwordOnlySchema = z.object({ password: currentPasswordSchema });

export const confirmSchema = z.object({ code: codeSchema });

export const signUpSchema = emailOnlySchema.extend({
  password: passwordSchema
});

export const passwordSignInSchema = emailOnlySchema.extend({
  password: currentPasswordSchema
});

export const codeSignInSchema = emailOnlySchema.extend({ code: codeSchema });

export const resetSchema = codeSignInSchema.extend({
  password: passwordSchema
});

export const credentialsChangeSchema = passwordOnlySchema
  .extend({
    newEmail: emailSchema.optional(),
    newPassword: passwordSchema.optional()
  })
  .refine(
    ({ newEmail, newPassword }) => (newEmail ?? newPassword) !== undefined,
    { path: ['newPassword'], ...because('nothing_to_change') }
  );

export const signedInSchema = z.object({ token: z.string(), user: userSchema });

export type SignUp = z.output<typeof signUpSchema>;
export type PasswordSignIn = z.output<typeof passwordSignInSchema>;
export type CodeSignIn = z.output<typeof codeSignInSchema>;
export type Reset = z.output<typeof resetSchema>;
export type CredentialsChange = z.output<typeof credentialsChangeSchema>;
export type SignedIn = z.output<typeof signedInSchema>;
