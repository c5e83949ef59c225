import {
  buildSuggestions,
  isSearchMatch,
  type MatchingVisit,
} from '../../src/features/returningVisitors/services/buildSuggestions';

const NOW = Date.parse('2077-01-11T15:00:00.000Z');

function buildVisit(fields: Partial<MatchingVisit> = {}): MatchingVisit {
  return {
    name: 'Tomás Herrera',
    phone: '+12025550177',
    status: 'checked_out',
    checkedInAt: '2077-01-07T15:00:00.000Z',
    photoKey: null,
    localPhotoId: null,
    ...fields,
  } as MatchingVisit;
}

test('two people who share a phone stay separate', () => {
  const visits = [buildVisit(), buildVisit({ name: 'Lucía Herrera' })];

  expect(buildSuggestions(visits, [], 'UTC', NOW)).toHaveLength(2);
});

test("the server's count and photo complete the device's visits of the same person", () => {
  const serverVisitor = {
    lastVisit: buildVisit({ name: 'tomas herrera' }),
    visitCount: 6,
    photoKey: 'photo-key',
  };

  expect(buildSuggestions([buildVisit()], [serverVisitor], 'UTC', NOW)).toMatchObject([
    { visitCount: 6, photoKey: 'photo-key' },
  ]);
});

test('a visitor who is on site comes first, with that visit', () => {
  const currentVisit = buildVisit({ name: 'Tomoko Sato', status: 'checked_in' });

  expect(buildSuggestions([buildVisit(), currentVisit], [], 'UTC', NOW)[0]).toMatchObject({
    currentVisit,
  });
});

test('a visit that is expected on another day is not the current visit', () => {
  const visit = buildVisit({
    status: 'expected',
    checkedInAt: null,
    expectedAt: '2077-01-12T15:00:00.000Z',
  });

  expect(buildSuggestions([visit], [], 'UTC', NOW)).toMatchObject([{ currentVisit: undefined }]);
});

test.each([
  ['tomas', true],
  ['priya', false],
])('isSearchMatch of Tomás Herrera and the search "%s" is %s', (name, expected) => {
  expect(isSearchMatch({ name: 'Tomás Herrera', phone: '+12025550177' }, { name, phone: '' })).toBe(
    expected,
  );
});
