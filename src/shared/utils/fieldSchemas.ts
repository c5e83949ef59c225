import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import { z } from 'zod';
import { findTextViolation, normalizeText, type TextRule } from '../api/generated/textRules';
import { parsePhone } from './phone';

function getTextError(text: string, rule: TextRule): string | null {
  const violation = findTextViolation(text, rule);
  return violation && t(`common.validation.${text === '' ? 'required' : violation}`, { ...rule });
}

function getPhoneError(text: string, region: string | null): string {
  if (text.trim() === '') return t('common.validation.required');
  const isCountryCodeMissing = region === null && !text.includes('+');
  return t(isCountryCodeMissing ? 'common.validation.countryCode' : 'common.validation.phone');
}

export function createTextSchema(rule: TextRule) {
  return z.string().transform((input, context) => {
    const text = normalizeText(input);
    const message = getTextError(text, rule);
    if (message) context.addIssue({ code: 'custom', message });
    return text;
  });
}

export function createPhoneSchema(region = getLocales()[0].regionCode) {
  return z.string().transform((input, context) => {
    const phone = parsePhone(input, region);
    if (phone === null) context.addIssue({ code: 'custom', message: getPhoneError(input, region) });
    return phone ?? input;
  });
}

export function createEmailSchema() {
  return z
    .string()
    .trim()
    .toLowerCase()
    .check(z.email(t('common.validation.email')));
}

export function createChoiceSchema() {
  return z.string().min(1, t('common.validation.choice'));
}

/** A blank field becomes null; anything else must pass `schema`. */
export function createOptionalSchema(schema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((input) => (input.trim() === '' ? null : input))
    .pipe(schema.nullable());
}
