import { createInMemoryApi, type InMemoryApi } from '@/dev/api/in-memory-api';
import { loseNextResponse } from '@/dev/api/interceptors';
import { createFakeClock } from '@/dev/services/fake-clock';
import { buildSetLog } from '@/dev/testing/builders/row-builders';
import { createSignedInDevice } from '@/dev/testing/test-device';
import { listFeedback, queueFeedback } from '@/lib/db/account/feedback-repository';
import { saveSetLog } from '@/lib/db/history/set-log-repository';

let api: InMemoryApi;
let phone: Awaited<ReturnType<typeof createSignedInDevice>>;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

beforeEach(async () => {
  api = createInMemoryApi({ clock: createFakeClock() });
  phone = await createSignedInDevice(api);
  await phone.database.write((tx) =>
    queueFeedback(tx, { category: 'idea', body: 'Hi', appVersion: '1' }),
  );
});

it('sends a message once', async () => {
  await phone.sync.syncNow();
  await phone.sync.syncNow();

  expect(api.takeRequestedRoutes().filter((route) => route.includes('feedback'))).toHaveLength(1);
  expect(await phone.database.read(listFeedback)).toMatchObject([{ status: 'sent' }]);
});

it('keeps a message pending when its response is lost', async () => {
  loseNextResponse(api, 'POST /v1/feedback');

  await phone.sync.syncNow();

  expect(await phone.database.read(listFeedback)).toMatchObject([{ status: 'pending' }]);
});

it('marks a refused message failed', async () => {
  api.failRequests({ status: 400, code: 'validation_failed' }, 'POST /v1/feedback');

  await phone.sync.syncNow();

  expect(await phone.database.read(listFeedback)).toMatchObject([{ status: 'failed' }]);
});

it('delays no set when feedback reaches its daily limit', async () => {
  api.failRequests(
    { status: 429, code: 'rate_limited', retryAfterSec: 80_000 },
    'POST /v1/feedback',
  );
  await phone.sync.syncNow();
  await phone.database.write((tx) => saveSetLog(tx, buildSetLog()));

  await phone.sync.syncNow();

  expect(api.listRows('set-logs')).toHaveLength(1);
});
