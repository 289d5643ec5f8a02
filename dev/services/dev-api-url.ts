/**
 * Returns the development server's address. dev/app.config.ts sets the port's default.
 * An export caches the inlined port, so pass --clear to `expo export` after changing it.
 */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
