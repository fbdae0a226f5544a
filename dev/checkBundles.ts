// Exports the production entry for iOS and Android, and fails if a bundle contains tooling.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import * as z from 'zod';

const PLATFORMS = ['ios', 'android'];
const MOBILE_DIRECTORY = resolve(import.meta.dirname, '../apps/mobile');

/** Source map paths are relative to the repository root, with a leading slash. */
const PRODUCTION_ENTRY = '/apps/mobile/index.tsx';
const TOOLING_PATTERN = /^\/(dev|test|bench)\/|\.test\.tsx?$/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', '--source-maps', ...platformArguments], {
    cwd: MOBILE_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  });
}

function checkBundle(platform: string): void {
  const directory = join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} contains no .hbc file`);

  const bundlePath = join(directory, bundleName);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  if (!sources.includes(PRODUCTION_ENTRY))
    throw new Error(`${platform} source map does not list ${PRODUCTION_ENTRY}`);
  const toolingSources = sources.filter((source) => TOOLING_PATTERN.test(source));
  if (toolingSources.length > 0)
    throw new Error(`${platform} bundle contains ${toolingSources.join(', ')}`);

  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${sizeMb} MB of Hermes bytecode, ${sources.length} modules, none from dev/, test/ or bench/`,
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);
