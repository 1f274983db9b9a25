import * as z from 'zod';

/** Lowercase only: ids are signed as text and used in storage keys, so each has one spelling. */
export const idSchema = z.guid().lowercase();
export const slugSchema = z.string().regex(/^[\w-]{22}$/, 'expected 22 URL-safe characters');
