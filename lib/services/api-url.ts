/** A host with an optional port and path: no credentials, query or fragment. */
const HTTPS_URL_PATTERN = /^https:\/\/[a-z\d]([a-z\d.-]*[a-z\d])?(:\d+)?(\/[^\s?#]*)?$/i;

/** Validates the value of EXPO_PUBLIC_API_URL and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  if (!value) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the HTTPS address of the server.');
  }
  if (!HTTPS_URL_PATTERN.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an HTTPS address such as https://api.example.com, received "${value}".`,
    );
  }
  return value.replace(/\/+$/, '');
}
