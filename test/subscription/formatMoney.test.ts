import { formatMoney } from '../../src/features/subscription/services/formatMoney';

test.each([
  ['JPY', '¥14,900'],
  ['USD', '$149.00'],
  ['KWD', 'KWD\u00a014.900'],
  // Intl alone gives both of these no decimals.
  ['IQD', 'IQD\u00a014.900'],
  ['ALL', 'ALL\u00a0149.00'],
])('formats 14900 minor units of %s as %s', (currency, expected) => {
  expect(formatMoney(14900, currency, 'en')).toBe(expected);
});

test('names the currency by its code in Arabic', () => {
  expect(formatMoney(14900, 'USD', 'ar')).toContain('USD');
});
