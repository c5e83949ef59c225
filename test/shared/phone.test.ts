import '../../src/shared/i18n/i18n';
import { createPhoneSchema } from '../../src/shared/utils/fieldSchemas';

test.each([
  ['(202) 555-0143', 'US', '+12025550143'],
  ['202.555.0143', 'US', '+12025550143'],
  ['٢٠٢٥٥٥٠١٤٣', 'US', '+12025550143'],
  ['\u202a+1 (202) 555\u20110143\u202c', 'US', '+12025550143'],
  ['020 7946 0018', 'GB', '+442079460018'],
  ['+44 (0)20 7946 0018', 'US', '+442079460018'],
])('parses %j in region %s to %s', (input, region, expected) => {
  expect(createPhoneSchema(region).parse(input)).toBe(expected);
});

test.each(['12ab', 'call 2025550143 ab', '020 7946 0018'])('refuses %j in region US', (input) => {
  expect(createPhoneSchema('US').safeParse(input).error?.issues[0]?.message).toMatch(
    /valid phone number/,
  );
});

test('asks for the country code when the device has no region', () => {
  expect(createPhoneSchema(null).safeParse('202 555 0143').error?.issues[0]?.message).toMatch(
    /^Start with the country code/,
  );
});
