import { describe, expect, it } from 'vitest';
import { createEmail, PASSWORD, signUpUser } from '../test-support/api-client.ts';
import { operations } from '../test-support/operations.ts';
import { createFeedback, createSession, createSetLog, rowFactories } from '../test-support/rows.ts';
import { setUpTestServer } from '../test-support/test-server.ts';

const { app } = await setUpTestServer();
const user = await signUpUser(app);
const VALIDATION_FAILED = { status: 400, body: { code: 'validation_failed' } };

/** No field accepts one of these values. */
const INVALID_VALUES = [
  'a\0b',
  '\ud800',
  '\udc00\ud800',
  1e308,
  -1,
  2 ** 31,
  { nested: true },
  [[]],
];
const INVALID_DATES = ['2027-02-29', '2027-13-01', '0000-01-01', '10000-01-01', 'infinity'];

/** Copies of `value` in which one leaf is replaced by `replacement`. */
function replaceEachLeaf(value: unknown, replacement: unknown): unknown[] {
  if (value === null || typeof value !== 'object') return [replacement];
  return Object.entries(value).flatMap(([key, child]) =>
    replaceEachLeaf(child, replacement).map((variant) =>
      Object.assign(structuredClone(value), { [key]: variant }),
    ),
  );
}

describe.each(Object.entries(rowFactories))('%s', (table, createRow) => {
  it.each(INVALID_VALUES.map((value) => [value]))(
    'rejects %j in every field and applies the valid row',
    async (value) => {
      const invalidRows = replaceEachLeaf(createRow(), value);

      const results = await user.push(table, [...invalidRows, createRow()]);

      expect(results.map(({ status }) => status)).toEqual([
        ...invalidRows.map(() => 'rejected'),
        'applied',
      ]);
    },
  );
});

it.each(INVALID_DATES)('rejects the date %s', async (date) => {
  const rows = [
    createSession({ localDate: date }),
    createSession({ startedAt: `${date}T00:00:00.000Z` }),
  ];

  expect(await user.push('sessions', rows)).toMatchObject([
    { status: 'rejected' },
    { status: 'rejected' },
  ]);
});

it.each(['1900-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'])(
  'stores the datetime %s',
  async (updatedAt) => {
    const row = createSetLog({ updatedAt, distanceM: Number.MIN_VALUE });

    const [, repeated] = await user.push('set-logs', [row, row]);

    expect(repeated.row).toMatchObject(row);
  },
);

const plateSet = { barLoad: 20, plates: [{ load: 20, pairCount: 2 }] };
it.each([
  ['POST', '/v1/auth/sign-up', { email: createEmail(), password: PASSWORD, locale: 'en' }],
  ['POST', '/v1/auth/sign-in', { email: createEmail(), password: PASSWORD }],
  [
    'POST',
    '/v1/auth/social',
    { provider: 'apple', idToken: 'a', nonce: 'a', authorizationCode: 'a', displayName: 'a' },
  ],
  ['POST', '/v1/auth/password-reset', { email: createEmail() }],
  [
    'POST',
    '/v1/auth/password-reset/confirm',
    { email: createEmail(), code: '123456', password: PASSWORD },
  ],
  ['POST', '/v1/feedback', createFeedback()],
  [
    'PUT',
    '/v1/account',
    {
      displayName: 'a',
      locale: 'en',
      weightUnit: 'kg',
      soundOn: true,
      plateSettings: { kg: plateSet, lb: { ...plateSet } },
      updatedAt: '2027-01-01T00:00:00.000Z',
    },
  ],
] as const)('%s %s answers 400 to an invalid value in any field', async (method, url, body) => {
  const payloads = INVALID_VALUES.flatMap((value) => replaceEachLeaf(body, value)) as object[];

  const responses = await Promise.all(
    payloads.map((payload) => user.send(method, url, { payload })),
  );

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([400]));
});

describe.each(operations.filter(({ hasBody }) => hasBody))('$method $url', ({ method, url }) => {
  it.each(['', '{', 'null', '[]', '{"rows":1e999}', '{"__proto__":{}}'])(
    'answers 400 to the body %j',
    async (payload) => {
      const headers = { 'content-type': 'application/json' };

      expect(await user.send(method, url, { payload, headers })).toMatchObject(VALIDATION_FAILED);
    },
  );
});

it('rejects a row that is nested 100,000 levels deep', async () => {
  const payload = `{"rows":[${'['.repeat(100_000)}${']'.repeat(100_000)}]}`;

  const response = await user.send('PUT', '/v1/sync/sessions', {
    payload,
    headers: { 'content-type': 'application/json' },
  });

  expect(response.body.results).toMatchObject([{ status: 'rejected' }]);
});

it.each([
  '/v1/sync/set-logs?afterRevision=1e30',
  '/v1/sync/set-logs?afterRevision=-1',
  '/v1/sync/set-logs?afterRevision=%00',
  '/v1/sync/set-logs?limit=2001',
  '/v1/catalog?since=0000-01-01T00:00:00.000Z',
  '/v1/catalog?since=yesterday',
  '/v1/%ZZ',
])('answers 400 to GET %s', async (url) => {
  expect(await user.get(url)).toMatchObject(VALIDATION_FAILED);
});

it.each(['/v1/sync/users', '/media/missing.webp', '/media/manifest.json', '/dev/mail'])(
  'answers 404 to GET %s',
  async (url) => {
    expect(await user.get(url)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  },
);

it.each([
  '/media/%00.webp',
  '/media/..%2fpackage.json',
  '/media/..%2f..%2fa.webp',
  `/media/${'a'.repeat(5000)}.webp`,
])('refuses media path %#', async (url) => {
  expect((await user.get(url)).body.code).toMatch(/^(not_found|validation_failed)$/);
});
