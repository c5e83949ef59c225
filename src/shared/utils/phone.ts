import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns the E.164 form, or null unless all of `text` is one valid number. */
export function parsePhone(text: string, region: string | null): string | null {
  const cleanText = text
    // Contacts wraps a copied number in direction marks.
    .replace(/\p{Cf}/gu, '')
    .trim();
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(cleanText, { defaultCountry, extract: false });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatPhone(e164Phone: string): string {
  return parsePhoneNumberFromString(e164Phone)?.formatInternational() ?? e164Phone;
}
