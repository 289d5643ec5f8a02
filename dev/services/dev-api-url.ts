/** Returns the development server's address. dev/app.config.ts sets the port's default. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
