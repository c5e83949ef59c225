// The minor units of ISO 4217. Intl cannot supply them: its digits are a display preference that
// differs between engines and, for currencies such as IQD, from the standard.
const ZERO_DECIMAL_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/** `amount` is in the minor unit of `currency`. */
export function formatMoney(amount: number, currency: string, locale: string): string {
  const decimalCount = getDecimalCount(currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    // Right-to-left text reorders the symbol US$ to $US.
    currencyDisplay: locale === 'ar' ? 'code' : 'symbol',
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  }).format(amount / 10 ** decimalCount);
}
