import { createEmail, PASSWORD } from './api-client.ts';

/** Calls a server in another process. Rejects if the connection fails. */
export async function sendRequest(
  url: string,
  { method = 'GET', token, body }: { method?: string; token?: string; body?: object } = {},
) {
  const response = await fetch(url, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : undefined };
}

export async function signUpOverHttp(
  origin: string,
): Promise<{ token: string; user: { id: string; email: string } }> {
  const body = { email: createEmail(), password: PASSWORD };
  return (await sendRequest(`${origin}/v1/auth/sign-up`, { method: 'POST', body })).body;
}
