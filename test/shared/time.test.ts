import {
  formatInstant,
  getDateRange,
  getInstantOfLocalTime,
  getLocalDate,
} from '../../src/shared/utils/time';

test("dates and shows an instant in the organization's time zone", () => {
  const instant = '2027-01-12T01:30:00Z';

  expect([
    getLocalDate(instant, 'America/Los_Angeles'),
    formatInstant(instant, 'America/Los_Angeles', 'time'),
  ]).toEqual(['2027-01-11', '17:30']);
});

test.each([
  ['a time in a daylight-saving gap', '2027-03-14', '02:00', '2027-03-14T07:00:00.000Z'],
  ['a repeated time', '2027-11-07', '01:00', '2027-11-07T05:00:00.000Z'],
  ['a time after the change', '2027-11-07', '12:00', '2027-11-07T17:00:00.000Z'],
])('resolves %s', (_description, date, time, expected) => {
  expect(getInstantOfLocalTime(date, time, 'America/New_York')).toBe(expected);
});

test('the range of a day with a daylight-saving gap is 23 hours long', () => {
  expect(getDateRange('2027-03-14', '2027-03-14', 'America/New_York')).toEqual({
    start: '2027-03-14T05:00:00.000Z',
    end: '2027-03-15T04:00:00.000Z',
  });
});

test('uses an alias of a time zone that the system does not know', () => {
  const { DateTimeFormat } = Intl;
  const constructorSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => {
      if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
      return new DateTimeFormat(locale, options);
    });

  const time = formatInstant('2027-01-12T10:00:00Z', 'Europe/Kyiv', 'time');
  constructorSpy.mockRestore();

  expect(time).toBe('12:00');
});
