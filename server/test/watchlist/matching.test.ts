import { expect, test } from 'vitest';
import { findWatchlistMatches } from '../../src/rules/watchlistRules.ts';

const entry = { name: 'Seán O’Brien-Núñez', phone: '+12025550101' };
const OTHER_PHONE = '+12025550177';

test.each(["sean o'brien nunez", 'NUNEZ, Sean OBrien', '  Seán   O’Brien-Núñez '])(
  'matches the name %j',
  (name) => {
    expect(findWatchlistMatches([entry], { name, phone: OTHER_PHONE })).toEqual([
      { entry, isSameName: true, isSamePhone: false },
    ]);
  },
);

test.each(['Sean', 'Sean O’Brien', 'Shaun O’Brien-Núñez'])('does not match the name %j', (name) => {
  expect(findWatchlistMatches([entry], { name, phone: OTHER_PHONE })).toEqual([]);
});

test('matches the phone under another name', () => {
  expect(findWatchlistMatches([entry], { name: 'John Smith', phone: entry.phone })).toEqual([
    { entry, isSameName: false, isSamePhone: true },
  ]);
});

test('two names without words do not match', () => {
  expect(findWatchlistMatches([{ name: '??', phone: null }], { name: '--', phone: null })).toEqual(
    [],
  );
});
