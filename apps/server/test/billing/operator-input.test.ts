import { describe, expect, test } from 'vitest';
import { generateReference, parseReference } from '../../src/features/billing/references';
import { billingSettingsSchema } from '../../src/settings/billing-settings';
import { parseSettings } from '../../src/settings/parse-settings';

describe('references', () => {
  test.each(['pp-7k0qd-m91xa', ' PP 7K0QD M91XA.', '7K0QDM91XA', 'PP–7KOQD–M9lXA', 'ＰＰ-7K0QD-M9IXA'])(
    'reads %j as the printed reference',
    (text) => {
      expect(parseReference(text)).toBe('PP-7K0QD-M91XA');
    },
  );

  test('keeps a code that begins like the prefix', () => {
    expect(parseReference('PP0QD-M91XA')).toBe('PP-PP0QD-M91XA');
  });

  test.each(['', 'PP-7K0QD-M91X', 'PP-7K0QD-M91XAB', 'PP-7K0QD-M91XÄ'])('refuses %j', (text) => {
    expect(parseReference(text)).toBeNull();
  });

  test('reads a generated reference unchanged', () => {
    const reference = generateReference();

    expect(parseReference(reference)).toBe(reference);
  });
});

describe('settings', () => {
  const parseBillingSettings = (environment) =>
    parseSettings(billingSettingsSchema, { PAYMENT_INSTRUCTIONS: 'Pay.', ...environment });

  test.each(['9.9', '9,90', '09.90'])('reads the price %j as 9.90', (text) => {
    expect(parseBillingSettings({ PRICE_PRO_MONTH: text }).PRICE_PRO_MONTH).toBe('9.90');
  });

  test.each(['1,000', '$9', '-1', '1e3'])('refuses the price %j by name', (text) => {
    expect(() => parseBillingSettings({ PRICE_PRO_YEAR: text })).toThrow('PRICE_PRO_YEAR is malformed');
  });

  test('refuses an unknown currency', () => {
    expect(() => parseBillingSettings({ PRICE_CURRENCY: 'EURO' })).toThrow('PRICE_CURRENCY is malformed');
  });

  test('requires payment instructions', () => {
    expect(() => parseBillingSettings({ PAYMENT_INSTRUCTIONS: undefined })).toThrow(
      'PAYMENT_INSTRUCTIONS is not set',
    );
  });
});
