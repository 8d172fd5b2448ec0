import { z } from 'zod';
import { LANGUAGES } from '../common/enumerations.js';
import { MINUTE_MS, SECOND_MS } from '../common/time.js';

export const SIGN_IN_CODE = {
  length: 6,
  lifetimeMs: 10 * MINUTE_MS,
  maxAttemptCount: 5,
  resendDelayMs: 30 * SECOND_MS,
};

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string('required')
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(MAX_EMAIL_LENGTH, 'invalid-email')
  .pipe(z.email('invalid-email'));

const codeSchema = z
  .string()
  .transform((text) => text.replace(/\s/g, ''))
  .pipe(z.string().length(SIGN_IN_CODE.length, 'invalid-code').regex(/^\d+$/, 'invalid-code'));

export const requestCodeSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default('es'),
});

export const verifyCodeSchema = z.object({ email: emailSchema, code: codeSchema });
