import { z } from 'zod';
import { ar } from './ar.ts';
import { en } from './en.ts';

export type Texts = typeof en;

export const localeSchema = z.enum(['en', 'ar']);

/** The wording of emails, pushes and starter data for a user's `locale`. */
export function getTexts(locale: string): Texts {
  return locale === 'ar' ? ar : en;
}
