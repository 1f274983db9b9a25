import * as z from 'zod';

export const PROTOCOL_VERSION = '1.1';

/** Maximum lengths in code points. */
export const TEXT_LIMITS = { title: 80, note: 500, caption: 200, capturerName: 80 } as const;

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/, 'expected 64 lowercase hex characters');
export const base64Schema = z.base64();
export const timeSchema = z.iso.datetime({
  precision: 3,
  error: 'expected a UTC time such as 2027-01-05T17:05:00.000Z',
});

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function createTextSchema(maxCodePoints: number): z.ZodString {
  return z
    .string()
    .refine((text) => countCodePoints(text) <= maxCodePoints, `expected at most ${maxCodePoints} characters`)
    .meta({ maxLength: maxCodePoints });
}
