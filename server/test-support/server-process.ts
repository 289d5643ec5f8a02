import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const ORIGIN_PATTERN = /listening (?:at|on) (http:\/\/[\w.]+:\d+)/;

/** Runs a TypeScript entry point in its own process, on a free port. */
export function spawnServer(entryPath: string, variables: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      TOKEN_SECRET: 's'.repeat(32),
      ...variables,
    },
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, errorOutput }));
  const origin = new Promise<string>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = ORIGIN_PATTERN.exec(line);
      if (match?.[1]) resolve(match[1]);
    });
  });

  return {
    exit,
    async waitForOrigin(): Promise<string> {
      const result = await Promise.race([origin, exit]);
      if (typeof result !== 'string') throw new Error(`${entryPath} exited: ${result.errorOutput}`);
      return result;
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
