import * as z from 'zod';
import { idSchema } from './ids';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

/** Accepts the code as people type it: with spaces, hyphens or full-width digits. */
export const codeSchema = z
  .string()
  .max(32)
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'expected 6 digits');

export const signUpRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInRequestSchema = z.object({ email: emailSchema, password: passwordSchema });
export const passwordResetRequestSchema = z.object({ email: emailSchema });

/**
 * The body of `verify-email` and `password-reset/confirm`. The password travels with the code, so only
 * the reader of the mailbox can choose it.
 */
export const codeConfirmationRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
});

export const googleSignInRequestSchema = z.object({
  id_token: z.string().min(1).max(8192),
  /** Required after `google_link_requires_password`. */
  password: passwordSchema.nullish(),
});

export const refreshTokenRequestSchema = z.object({ refresh_token: z.string().min(1).max(512) });

export const tokensResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  user: z.object({ id: idSchema, email: z.string() }),
});

export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type CodeConfirmationRequest = z.infer<typeof codeConfirmationRequestSchema>;
export type GoogleSignInRequest = z.infer<typeof googleSignInRequestSchema>;
export type TokensResponse = z.infer<typeof tokensResponseSchema>;
