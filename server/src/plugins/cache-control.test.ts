import { expect, it } from 'vitest';
import { signUpUser } from '../../test-support/api-client.ts';
import { setUpTestServer } from '../../test-support/test-server.ts';

const { app } = await setUpTestServer();

it('forbids caching of an API response', async () => {
  const user = await signUpUser(app);

  const { headers } = await user.get('/v1/account');

  expect(headers['cache-control']).toBe('no-store');
});
