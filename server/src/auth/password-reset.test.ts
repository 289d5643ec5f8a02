import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it } from 'vitest';
import {
  createApiClient,
  createEmail,
  PASSWORD,
  signUpUser,
} from '../../test-support/api-client.ts';
import { setUpTestServer } from '../../test-support/test-server.ts';
import { createSmtpMailer } from '../mail/mailer.ts';
import { localeSchema } from '../schemas/enums.ts';

const NEW_PASSWORD = 'a new password';
const INVALID_CODE = { status: 400, body: { code: 'invalid_reset_code' } };

// Emits each raw message under its recipient's address.
const inbox = new EventEmitter();
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.endsWith('@refused.test') ? new Error('Refused') : undefined),
  async onData(stream, { envelope }, done) {
    inbox.emit(envelope.rcptTo[0].address, await text(stream));
    done();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
const { port } = smtpServer.server.address() as AddressInfo;
const smtpMailer = createSmtpMailer(`smtp://127.0.0.1:${port}`, 'Heftwell <mail@heftwell.test>');
afterAll(async () => {
  await smtpMailer.close();
  smtpServer.close();
});

const { app, api, pool, mailer, buildInstance } = await setUpTestServer();
const smtpApi = createApiClient(await buildInstance({ mailer: smtpMailer }));

function requestReset(email: string, client = api) {
  return client.post('/v1/auth/password-reset', { email });
}

async function requestCode(email: string): Promise<string> {
  await requestReset(email);
  return mailer.getLastMessage(email).text.match(/^\d{6}$/m)[0];
}

function confirmReset(email: string, code: string) {
  return api.post('/v1/auth/password-reset/confirm', { email, code, password: NEW_PASSWORD });
}

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

it('signs in with the code that arrives by SMTP', async () => {
  const { id, email } = await signUpUser(app);
  const delivery = once(inbox, email);

  await requestReset(email, smtpApi);
  const [message] = await delivery;
  const { token } = (await confirmReset(email, message.match(/^\d{6}(?=\r$)/m)[0])).body;

  expect((await createApiClient(app, token).get('/v1/account')).body.id).toBe(id);
});

it.each([
  [NEW_PASSWORD, 200],
  [PASSWORD, 401],
])('then answers a sign-in with "%s" with %i', async (password, status) => {
  const { email } = await signUpUser(app);

  await confirmReset(email, await requestCode(email));

  expect((await api.post('/v1/auth/sign-in', { email, password })).status).toBe(status);
});

it('revokes every earlier token', async () => {
  const user = await signUpUser(app);

  await confirmReset(user.email, await requestCode(user.email));

  expect((await user.get('/v1/account')).status).toBe(401);
});

it("writes the email in each user's language", async () => {
  const subjects = new Set<string>();
  for (const locale of localeSchema.options) {
    const { email } = await signUpUser(app, { locale });
    await requestCode(email);
    subjects.add(mailer.getLastMessage(email).subject);
  }

  expect(subjects.size).toBe(localeSchema.options.length);
});

it('answers a request for an unknown address with 204 and sends nothing', async () => {
  const email = createEmail();

  expect((await requestReset(email)).status).toBe(204);
  expect(mailer.getLastMessage(email)).toBeUndefined();
});

it('answers 204 when the SMTP server refuses the message', async () => {
  const { email } = await signUpUser(app, { email: createEmail('refused.test') });

  expect((await requestReset(email, smtpApi)).status).toBe(204);
});

it('answers a code for an unknown address like a wrong code', async () => {
  expect(await confirmReset(createEmail(), '123456')).toMatchObject(INVALID_CODE);
});

it('refuses a used code', async () => {
  const { email } = await signUpUser(app);
  const code = await requestCode(email);
  await confirmReset(email, code);

  expect(await confirmReset(email, code)).toMatchObject(INVALID_CODE);
});

it.each([
  [14, 200],
  [15, 400],
])('answers a code after %i minutes with %i', async (minuteCount, status) => {
  const { id, email } = await signUpUser(app);
  const code = await requestCode(email);

  await pool.query(
    'UPDATE password_reset_codes SET expires_at = expires_at - make_interval(mins => $2) WHERE user_id = $1',
    [id, minuteCount],
  );

  expect((await confirmReset(email, code)).status).toBe(status);
});

it.each([
  [4, 200],
  [5, 400],
])('answers the right code after %i parallel wrong ones with %i', async (wrongCount, status) => {
  const { email } = await signUpUser(app);
  const code = await requestCode(email);

  await Promise.all(
    Array.from({ length: wrongCount }, () => confirmReset(email, getWrongCode(code))),
  );

  expect((await confirmReset(email, code)).status).toBe(status);
});

it('limits the guesses of a day across codes', async () => {
  const { email } = await signUpUser(app);
  await Promise.all(Array.from({ length: 20 }, () => confirmReset(email, '000000')));

  expect((await confirmReset(email, await requestCode(email))).status).toBe(429);
});

it('limits the requests for an address, known or not', async () => {
  const email = createEmail();
  await Promise.all(Array.from({ length: 5 }, () => requestReset(email)));

  expect(await requestReset(email)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});

it('is unavailable without a mailer', async () => {
  const client = createApiClient(await buildInstance({ mailer: null }));

  expect(await requestReset(createEmail(), client)).toMatchObject({
    status: 503,
    body: { code: 'service_unavailable' },
  });
});
