import { t } from 'i18next';
import type { Visit } from '../../../shared/api/types';

/** `name` is blank once `anonymizedAt` is set. */
export function getVisitorName({ name, anonymizedAt }: Visit): string {
  return anonymizedAt ? t('visits.erased.name') : name;
}
