import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { createIdentityProviders } from './auth/providers/create-identity-providers.ts';
import { parseSettings } from './settings.ts';

const required = { DATABASE_URL: 'postgres://localhost/heftwell', TOKEN_SECRET: 's'.repeat(32) };
const pem = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});
const apple = {
  APPLE_CLIENT_ID: 'app',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: String(pem).replaceAll('\n', '\\n'),
};

it('needs only the database and the secret, and trusts no proxy by default', () => {
  expect(parseSettings(required)).toMatchObject({ PORT: 3000, TRUSTED_PROXIES: [] });
});

it('names every missing setting', () => {
  expect(() => parseSettings({ TOKEN_SECRET: '' })).toThrow(
    'DATABASE_URL: Required; TOKEN_SECRET: Required',
  );
});

it.each([
  ['TOKEN_SECRET', { TOKEN_SECRET: 'short' }],
  ['PORT', { PORT: 'eighty' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
  ['MAIL_FROM', { SMTP_URL: 'smtps://mail.example.test' }],
  ['APPLE_KEY_ID', { ...apple, APPLE_KEY_ID: '' }],
  ['APPLE_PRIVATE_KEY', { ...apple, APPLE_PRIVATE_KEY: 'not a key' }],
])('names an invalid %s', (name, variables) => {
  expect(() => parseSettings({ ...required, ...variables })).toThrow(`${name}: `);
});

it.each([
  [[], {}],
  [['apple'], apple],
  [['google'], { GOOGLE_CLIENT_IDS: 'ios-id, web-id' }],
])('offers only the configured providers %j', (expectedProviders, variables) => {
  const providers = createIdentityProviders(parseSettings({ ...required, ...variables }));

  expect(Object.keys(providers)).toEqual(expectedProviders);
});
