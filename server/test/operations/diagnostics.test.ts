import { expect, test } from 'vitest';
import { createTestApp } from '../support/testApp.ts';

const { app } = await createTestApp();
const REPORT = {
  source: 'render',
  errorType: 'TypeError',
  frames: ['VisitRow@1:48213'],
  platform: 'ios',
  appVersion: '0.1.0',
};

function sendReport(fields: object = {}, remoteAddress = '127.0.0.1') {
  const payload = { ...REPORT, ...fields };
  return app.inject({ method: 'POST', url: '/diagnostics/errors', payload, remoteAddress });
}

test('accepts a report without a session', async () => {
  expect((await sendReport()).statusCode).toBe(204);
});

test.each([{ errorType: 'Tomás Herrera' }, { frames: ['no visit for Tomás Herrera'] }])(
  'refuses free text in %o',
  async (fields) => {
    expect((await sendReport(fields)).json().code).toBe('VALIDATION_FAILED');
  },
);

test('refuses the 31st report from one address', async () => {
  for (let count = 0; count < 30; count++) await sendReport({}, '203.0.113.7');

  expect((await sendReport({}, '203.0.113.7')).json().code).toBe('RATE_LIMITED');
});
