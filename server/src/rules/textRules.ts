export interface TextRule {
  minLength: number;
  maxLength: number;
  isMultiline?: boolean;
}

/** Lengths count code points after `normalizeText`. */
export const TEXT_RULES = {
  personName: { minLength: 2, maxLength: 80 },
  organizationName: { minLength: 2, maxLength: 80 },
  referenceName: { minLength: 1, maxLength: 60 },
  company: { minLength: 1, maxLength: 80 },
  note: { minLength: 1, maxLength: 500, isMultiline: true },
  reason: { minLength: 1, maxLength: 200 },
  message: { minLength: 1, maxLength: 500, isMultiline: true },
} satisfies Record<string, TextRule>;

export type TextViolation = 'too_short' | 'too_long' | 'control_character';

// Cs matches unpaired surrogates, which PostgreSQL cannot store.
const CONTROL_CHARACTER = /[\p{Cc}\p{Cs}]/u;

export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

export function findTextViolation(normalizedText: string, rule: TextRule): TextViolation | null {
  const codePointCount = Array.from(normalizedText).length;
  if (codePointCount < rule.minLength) return 'too_short';
  if (codePointCount > rule.maxLength) return 'too_long';
  const checkedText = rule.isMultiline ? normalizedText.replace(/[\t\r\n]/g, '') : normalizedText;
  return CONTROL_CHARACTER.test(checkedText) ? 'control_character' : null;
}
