// Fails if a bundle that `expo export --source-maps` wrote to dist/ holds development code.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|server|benchmarks)\//;
const BYTES_PER_MEGABYTE = 1_000_000;

function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} has no Hermes bytecode`);
  const bundlePath = path.join(directory, fileName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };

  // Guards the pattern above against a change in how source maps spell paths.
  if (!sources.some((source) => /^\/?app\/app\.tsx$/.test(source))) {
    throw new Error(`The source map of ${bundlePath} does not list app/app.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${forbiddenSources.join(', ')}`,
    );
  }
  const sizeMb = (statSync(bundlePath).size / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(
    `${platform}: ${sizeMb} MB of bytecode from ${sources.length} modules, none from dev/`,
  );
}

['ios', 'android'].forEach(checkBundle);
