import { parseApiUrl } from './api-url';

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  ['https://api.example.com/', 'https://api.example.com'],
  ['https://example.com:8443/heftwell/', 'https://example.com:8443/heftwell'],
])('parses %s', (value, expectedUrl) => {
  expect(parseApiUrl(value)).toBe(expectedUrl);
});

test.each([undefined, ''])('names the variable when its value is %p', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL is not set');
});

test.each([
  'http://api.example.com',
  'api.example.com',
  'https://',
  'https://user:password@example.com',
  'https://example.com/?key=1',
])('refuses %s', (value) => {
  expect(() => parseApiUrl(value)).toThrow('must be an HTTPS address');
});
