import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';
import type { Environment } from '../../src/config';

const SERVER_ROOT = join(import.meta.dirname, '../..');

/** Runs the real command line in processes of its own. It is bundled once, which makes each start quick. */
export function useCommandLine() {
  // Inside the workspace, so that the bundle finds the installed packages.
  const folder = join(SERVER_ROOT, 'node_modules/.cache', `cli-${crypto.randomUUID()}`);
  const outfile = join(folder, 'cli.mjs');

  beforeAll(async () => {
    mkdirSync(folder, { recursive: true });
    await build({
      entryPoints: [join(SERVER_ROOT, 'src/cli.ts')],
      outfile,
      bundle: true,
      platform: 'node',
      format: 'esm',
      external: ['better-sqlite3', 'pg-native'],
      banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
    });
  });
  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  function launch(env: Environment, args: string[]) {
    const child = spawn(process.execPath, [outfile, ...args], { env: { PORT: '0', ...env }, cwd: folder });
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', (chunk) => (output.stdout += chunk));
    child.stderr.on('data', (chunk) => (output.stderr += chunk));
    onTestFinished(() => void child.kill('SIGKILL'));
    return { child, output, exited: once(child, 'close').then(([code]) => code as number | null) };
  }

  return {
    async run(env: Environment, ...args: string[]) {
      const { output, exited } = launch(env, args);
      return { code: await exited, ...output };
    },
    async serve(env: Environment) {
      const running = launch(env, []);
      const url = await vi.waitFor(
        () => {
          const [address] = /https?:\/\/[\w.]+:\d+/.exec(running.output.stdout) ?? [];
          if (!address) throw new Error(`The server has not started. ${running.output.stderr}`);
          return address;
        },
        { timeout: 20_000, interval: 10 },
      );
      return { ...running, url };
    },
  };
}
