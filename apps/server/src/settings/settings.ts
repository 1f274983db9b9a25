import * as z from 'zod';
import { billingSettingsSchema } from './billing-settings';
import { serverSettingsSchema } from './server-settings';
import { trustSettingsSchema } from './trust-settings';

/** The settings that features read. An entry point parses those of its adapters as well. */
export const settingsSchema = z.object({
  ...serverSettingsSchema.shape,
  ...trustSettingsSchema.shape,
  ...billingSettingsSchema.shape,
});

export type Settings = z.output<typeof settingsSchema>;
