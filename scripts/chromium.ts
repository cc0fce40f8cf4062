import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
  .find((file) => existsSync(file));

/** Launches CHROMIUM_PATH, or the Chromium on the PATH, or else Playwright's own, with its background traffic off. */
export const chromiumOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
} satisfies LaunchOptions;
