import { t } from 'i18next';
import { ar } from '../../src/shared/i18n/ar';
import { en } from '../../src/shared/i18n/en';
import { applyLanguage } from '../../src/shared/i18n/i18n';
import { formatInstant, getLocalDate } from '../../src/shared/utils/time';

const ARABIC_PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

function flattenStrings(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** A singular or dual form may spell its count out. */
function listPlaceholders(text = ''): string[] {
  return [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort();
}

const english = new Map(flattenStrings(en));
const arabic = new Map(flattenStrings(ar));

test('Arabic has every English key, with all six plural forms', () => {
  const expectedKeys = [...english.keys()].flatMap((key) => {
    const pluralStem = /^(.+)_(zero|one|other)$/.exec(key)?.[1];
    return pluralStem ? ARABIC_PLURAL_FORMS.map((form) => `${pluralStem}_${form}`) : [key];
  });

  expect([...arabic.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
});

test('each Arabic string has the placeholders of the English one', () => {
  const mismatchedKeys = [...english.keys()].filter(
    (key) =>
      !/_(zero|one)$/.test(key) &&
      listPlaceholders(english.get(key)).join() !== listPlaceholders(arabic.get(key)).join(),
  );

  expect(mismatchedKeys).toEqual([]);
});

describe('in Arabic', () => {
  beforeAll(() => applyLanguage('ar'));

  test('a count of two uses the dual', () => {
    expect(t('departments.memberCount', { count: 2 })).toBe('عضوان');
  });

  test('dates have Arabic names', () => {
    expect(formatInstant('2027-01-11T12:00:00Z', 'UTC', 'longDate')).toBe('الإثنين 11 يناير');
  });

  test('a local date stays in ISO form', () => {
    expect(getLocalDate('2027-01-11T12:00:00Z', 'UTC')).toBe('2027-01-11');
  });
});
