import { existsSync } from 'node:fs';
import * as z from 'zod';
import { addDefaultUser } from '../database/add-default-user';
import { createListSetting } from './parse-settings';

const portSchema = z.coerce.number().int().min(0).max(65_535);

export const serverSettingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL')
    .transform(addDefaultUser),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(16),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => new URL(url).pathname === '/', 'expected an origin without a path')
    .transform((url) => new URL(url).origin),
  TOKEN_SECRET: z.string().min(32),
  TRUSTED_PROXIES: createListSetting(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected IP addresses or CIDR ranges'),
  ).default([]),
  UPLOAD_STALL_TIMEOUT_SECONDS: z.coerce.number().positive().max(3600).default(60),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  PMTILES_PATH: z.string().refine(existsSync, 'the file does not exist').optional(),
});
