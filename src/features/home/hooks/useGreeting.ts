import { useTranslation } from 'react-i18next';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

/** Follows the device's time zone, which is where the reader is. */
export function useGreeting(): string {
  const { t } = useTranslation();
  const { displayName, email } = useWorkspace().profile;
  const hour = new Date(useCurrentTime()).getHours();
  const name = (displayName ?? email).split(' ')[0];
  if (hour < AFTERNOON_START_HOUR) return t('home.greeting.morning', { name });
  return t(hour < EVENING_START_HOUR ? 'home.greeting.afternoon' : 'home.greeting.evening', {
    name,
  });
}
