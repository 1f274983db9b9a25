import { emailSchema, paidBillingPeriodSchema, paidTierSchema } from '@photo-proof/api';
import { InvalidArgumentError } from 'commander';
import * as z from 'zod';

function createParser<Value>(schema: z.ZodType<Value>, expectation: string): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text.trim());
    if (!result.success) throw new InvalidArgumentError(`Expected ${expectation}.`);
    return result.data;
  };
}

export const parseEmail = createParser(emailSchema, 'an e-mail address');

export const parseTier = createParser(z.string().toLowerCase().pipe(paidTierSchema), 'personal or pro');

export const parseBillingPeriod = createParser(
  z
    .string()
    .toLowerCase()
    .overwrite((text) => text.replace(/ly$/, ''))
    .pipe(paidBillingPeriodSchema),
  'month or year',
);

export const parseTime = createParser(
  z.union([z.iso.date(), z.iso.datetime({ offset: true })]).transform((text) => new Date(text)),
  'a date such as 2027-01-31 or a time such as 2027-01-31T14:00:00Z',
);
