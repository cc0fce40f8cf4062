import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { copyReaderAssets } from './readerAssets';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP_DIR = join(ROOT, 'app');
export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Where the web build goes, and where the server looks for it. */
export const WEB_DIR = resolve(process.env.WEB_DIR ?? join(APP_DIR, 'dist/web'));
const PHONES_DIR = join(APP_DIR, 'dist/phones');

export const prepareAssets = () => copyReaderAssets(join(APP_DIR, 'public'));

export async function exportApp(
  platforms: string[],
  folder = platforms.includes('web') ? WEB_DIR : PHONES_DIR,
): Promise<void> {
  await prepareAssets();
  const flags = platforms.flatMap((platform) => ['--platform', platform]);
  // Hermes' compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') flags.push('--no-bytecode');
  // Progress goes to standard error, so that a benchmark's own output stays clean.
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--output-dir', folder, ...flags], {
    cwd: APP_DIR,
    env: EXPO_ENV,
    stdio: ['ignore', 2, 2],
  });
}

const changedAt = (file: string) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const filesIn = (folder: string) =>
  readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).map((file) => join(folder, file));

/** Builds the web app, unless nothing that goes into it has changed since the last build. */
export async function ensureWebBuild(): Promise<void> {
  const builtAt = changedAt(join(WEB_DIR, 'index.html'));
  const sources = [
    'package-lock.json',
    'app/index.ts',
    'app/App.tsx',
    'app/app.config.ts',
    ...['app/src', 'core/src'].flatMap(filesIn),
  ];
  if (sources.some((file) => changedAt(join(ROOT, file)) > builtAt)) await exportApp(['web']);
}
