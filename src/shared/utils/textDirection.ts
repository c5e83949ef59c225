import i18next from 'i18next';
import { formatPhone } from './phone';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps `text` in order inside an Arabic layout, which would reverse its groups of digits. */
export function isolateLeftToRight(text: string): string {
  return i18next.language === 'ar' ? LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
}

/** For display. A form's value uses `formatPhone`, which adds no invisible characters. */
export function formatPhoneLabel(e164Phone: string): string {
  return isolateLeftToRight(formatPhone(e164Phone));
}
