import * as z from 'zod';

/** Accepts a decimal comma. Three digits after a separator are refused: "1,000" is ambiguous. */
const amountSchema = z
  .string()
  .regex(/^\d{1,9}([.,]\d{1,2})?$/, 'expected an amount such as 9.90, without a symbol or digit grouping')
  .transform((text) => Number(text.replace(',', '.')).toFixed(2));

export const billingSettingsSchema = z.object({
  // Docker's --env-file and systemd pass "\n" through as two characters.
  PAYMENT_INSTRUCTIONS: z.string().transform((text) => text.replaceAll('\\n', '\n')),
  PRICE_CURRENCY: z
    .string()
    .toUpperCase()
    .refine((code) => Intl.supportedValuesOf('currency').includes(code), 'expected an ISO 4217 code')
    .default('USD'),
  PRICE_PERSONAL_MONTH: amountSchema.default('9.00'),
  PRICE_PERSONAL_YEAR: amountSchema.default('90.00'),
  PRICE_PRO_MONTH: amountSchema.default('29.00'),
  PRICE_PRO_YEAR: amountSchema.default('290.00'),
  PRICE_ARCHIVAL_1: amountSchema.default('5.00'),
  PRICE_ARCHIVAL_3: amountSchema.default('12.00'),
  PRICE_ARCHIVAL_6: amountSchema.default('20.00'),
  PRICE_ARCHIVAL_9: amountSchema.default('27.00'),
});
