import { t } from 'i18next';

const DAYS_PER_YEAR = 365;

/** `90 days` or `2 years`. */
export function formatRetentionPeriod(dayCount: number): string {
  return dayCount % DAYS_PER_YEAR === 0
    ? t('privacy.retention.years', { count: dayCount / DAYS_PER_YEAR })
    : t('privacy.retention.days', { count: dayCount });
}
