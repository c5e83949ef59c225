import deburr from 'lodash.deburr';

const MIN_SUBSTRING_LENGTH = 3;
const MIN_PHONE_DIGIT_COUNT = 4;
const MIN_NATIONAL_NUMBER_DIGIT_COUNT = 7;
export const MAX_SEARCH_LENGTH = 100;

interface SearchableVisit {
  name: string;
  phone: string;
  badgeNo: number | null;
  provisionalBadge: string | null;
  otherProvisionalBadges: string[];
}

/** Splits `text` into lowercase words without accents, apostrophes or punctuation. */
export function getFoldedWords(text: string): string[] {
  return deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[\p{Mn}'’‘ʼ`]/gu, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter((word) => word !== '');
}

/** Space-delimited tokens, for example ` ana de la cruz 12025550143 #27 t1-4 `. */
export function buildSearchKey(visit: SearchableVisit): string {
  const tokens = [
    ...getFoldedWords(visit.name),
    visit.phone.replace('+', ''),
    visit.badgeNo === null ? null : `#${visit.badgeNo}`,
    visit.provisionalBadge,
    ...visit.otherProvisionalBadges,
  ];
  return ` ${tokens.filter(Boolean).join(' ').toLowerCase()} `;
}

// The code points of the digit zero in both Arabic-Indic blocks are multiples of 16.
function convertToAsciiDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/**
 * Returns substrings that a search key must all contain. They hold no LIKE wildcard.
 * An empty array means that `query` has nothing searchable and matches no visit.
 */
export function getSearchTerms(query: string): string[] {
  const text = convertToAsciiDigits(query).trim().toLowerCase();
  if (/^t\d+-\d+$/.test(text)) return [` ${text} `];

  const digits = text.replace(/\D/g, '');
  if (digits !== '' && !/\p{L}/u.test(text)) {
    const isBadgeNumber = text.startsWith('#') || digits.length < MIN_PHONE_DIGIT_COUNT;
    if (isBadgeNumber) return [` #${digits} `];
    // A national trunk prefix or an international 00 is not part of the stored E.164 number.
    return [
      digits.length >= MIN_NATIONAL_NUMBER_DIGIT_COUNT ? digits.replace(/^0{1,2}/, '') : digits,
    ];
  }

  // A trigram index serves a shorter word only as a word prefix.
  return getFoldedWords(text).map((word) =>
    word.length < MIN_SUBSTRING_LENGTH ? ` ${word}` : word,
  );
}
