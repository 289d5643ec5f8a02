import { execFileSync } from 'node:child_process';

/** E2E_PORT and the port after it, so that several checkouts can run their tests at once. */
export const APP_PORT = Number(process.env.E2E_PORT ?? 3900);
export const API_PORT = APP_PORT + 1;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://localhost:${API_PORT}`;
export const DATABASE_NAME = `heftwell_e2e_${API_PORT}`;

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const script = `${CHROMIUM_COMMANDS.map((name) => `command -v ${name}`).join(' || ')} || true`;
  const path = execFileSync('sh', ['-c', script], { encoding: 'utf8' }).trim();
  if (!path) throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(', ')}; set CHROMIUM_PATH`);
  return path;
}
