import * as z from 'zod';

const diskSettingsSchema = z.object({
  STORAGE: z.literal('disk').optional(),
  /** No default: evidence must not be stored in a directory that the next deployment replaces. */
  STORAGE_DIRECTORY: z.string(),
});

const s3SettingsSchema = z.object({
  STORAGE: z.literal('s3'),
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export const storageSettingsSchema = z.discriminatedUnion(
  'STORAGE',
  [diskSettingsSchema, s3SettingsSchema],
  'expected disk or s3',
);

export type StorageSettings = z.output<typeof storageSettingsSchema>;
