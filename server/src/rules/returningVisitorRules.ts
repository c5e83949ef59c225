const MIN_LETTER_COUNT = 3;
const MIN_DIGIT_COUNT = 4;
const FULL_PHONE_DIGIT_COUNT = 9;

export const MAX_SUGGESTION_COUNT = 3;
/** Suggestions are drawn from this many of the newest matching visits. */
export const MAX_MATCHING_VISIT_COUNT = 200;

/** The form's fields, as typed so far. */
export interface VisitorSearch {
  name: string;
  phone: string;
}

/**
 * Returns the texts that a visit must all match, or none while too little has been typed. A full
 * phone number is searched alone, so that it finds a visitor whose name was spelled differently.
 */
export function getVisitorQueries({ name, phone }: VisitorSearch): string[] {
  const letterCount = name.match(/\p{L}/gu)?.length ?? 0;
  const digitCount = phone.match(/\p{Nd}/gu)?.length ?? 0;
  if (digitCount >= FULL_PHONE_DIGIT_COUNT) return [phone];
  return [
    ...(letterCount >= MIN_LETTER_COUNT ? [name] : []),
    ...(digitCount >= MIN_DIGIT_COUNT ? [phone] : []),
  ];
}
