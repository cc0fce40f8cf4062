// Installs the committed code outside the checkout, from a packed file and from a git URL, and uses each installation.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { ROOT } from '../expo';

// npm's own variables would point the commands below back at this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_|INIT_CWD|WEB_DIR|DATA_DIR)/.test(name)),
);
const run = (cwd: string, command: string, ...args: string[]) =>
  execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

async function checkInstallation(folder: string, source: string): Promise<void> {
  const home = join(folder, 'home');
  mkdirSync(home, { recursive: true });
  run(folder, 'npm', 'init', '--yes');
  run(folder, 'npm', 'install', source);

  const server = spawn(join(folder, 'node_modules/.bin/ingredient-scanner'), {
    cwd: folder,
    env: { ...env, HOME: home, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    let url: string | undefined;
    for await (const line of createInterface(server.stdout)) if ((url = /http:\S+/.exec(line)?.[0])) break;
    assert(url, 'The command printed no address.');
    assert.equal((await fetch(`${url}/health`)).status, 200);
    const script = /<script src="([^"]+)"/.exec(await (await fetch(url)).text())?.[1];
    assert.match(await (await fetch(`${url}${script}`)).text(), /Who can have this\?/);
    assert(existsSync(join(home, '.ingredient-scanner')), 'The data is not in the home folder.');
    console.log(`Installed from ${source}: it serves the app, and keeps its data in the home folder.`);
  } finally {
    server.kill();
    await exited;
  }
}

const scratch = mkdtempSync(join(tmpdir(), 'ingredient-scanner-'));
try {
  const clone = join(scratch, 'clone');
  run(scratch, 'git', 'clone', '--quiet', ROOT, clone);
  await checkInstallation(join(scratch, 'from-file'), join(clone, run(clone, 'npm', 'pack', '--silent')));
  await checkInstallation(join(scratch, 'from-git'), `git+${pathToFileURL(clone).href}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
