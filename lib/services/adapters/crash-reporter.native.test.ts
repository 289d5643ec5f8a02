import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

function applyBeforeSend(event: Partial<Sentry.ErrorEvent>) {
  createSentryCrashReporter(DSN);
  const options = jest.mocked(Sentry.init).mock.lastCall?.[0];
  return options?.beforeSend?.({ type: undefined, ...event }, {});
}

beforeEach(() => jest.clearAllMocks());

test('does not start Sentry without a DSN', () => {
  createSentryCrashReporter(undefined).captureError(new Error('Failure'));
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('starts Sentry without personal data, breadcrumbs or session tracking', () => {
  createSentryCrashReporter(DSN);
  expect(Sentry.init).toHaveBeenCalledWith({
    dsn: DSN,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: expect.any(Function),
  });
});

test('passes a handled error to Sentry', () => {
  const error = new Error('Failure');
  createSentryCrashReporter(DSN).captureError(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('removes the user, request, extra data, breadcrumbs and device name', () => {
  const event = applyBeforeSend({
    user: { id: 'user-1' },
    request: { headers: { Authorization: 'Bearer token' } },
    extra: { note: 'Knee pain' },
    breadcrumbs: [{ category: 'xhr' }],
    contexts: { device: { name: 'My phone', model: 'Pixel' } },
  });
  expect(event).toEqual({ contexts: { device: { model: 'Pixel' } } });
});

test.each([
  ['Failed query: insert\nparams: Knee pain,\n62.5', 'Failed query: insert\n[redacted]'],
  ['Bearer eyJhbGci.eyJzdWIi.c2ln expired', 'Bearer [redacted] expired'],
  ['No account for lifter@example.com found', 'No account for [redacted] found'],
])('redacts %j', (value, expectedValue) => {
  expect(applyBeforeSend({ exception: { values: [{ value }] } })).toEqual({
    exception: { values: [{ value: expectedValue }] },
  });
});
