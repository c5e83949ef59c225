import { applyLanguage } from '../../src/shared/i18n/i18n';
import { formatPhoneLabel } from '../../src/shared/utils/textDirection';

afterEach(() => applyLanguage('en'));

test('a phone is isolated as left-to-right text in Arabic', async () => {
  await applyLanguage('ar');

  expect(formatPhoneLabel('+12025550177')).toBe('\u2066+1 202 555 0177\u2069');
});

test('a phone has no direction marks in English', () => {
  expect(formatPhoneLabel('+12025550177')).toBe('+1 202 555 0177');
});
