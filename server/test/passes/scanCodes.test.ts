import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { formatScanCode, parseScanCode } from '../../src/rules/passRules.ts';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

test('parseScanCode reverses formatScanCode', () => {
  const code = { kind: 'badge', orgId: randomUUID(), token: randomUUID() } as const;

  expect(parseScanCode(formatScanCode(code))).toEqual(code);
});

test.each([
  '',
  'https://example.com',
  'gatebook:pass:1:2',
  `gatebook:other:${NIL_UUID}:${NIL_UUID}`,
])('parseScanCode rejects "%s"', (text) => {
  expect(parseScanCode(text)).toBeNull();
});
