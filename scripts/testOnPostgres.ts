// Runs the server's tests on a throw-away PostgreSQL. Arguments replace the default path, and go to Vitest.
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH, in a folder for each version. */
function findPrograms(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const newestFirst = versions.sort((a, b) => Number(b) - Number(a)).map((name) => join(DEBIAN_VERSIONS, name, 'bin'));
  const folders = [...newestFirst, ...(process.env.PATH ?? '').split(delimiter)];
  return folders.find((folder) => existsSync(join(folder, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

const programs = findPrograms();
if (!programs) {
  console.error('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  process.exit(1);
}

const user = unprivilegedUser();
const folder = mkdtempSync(join(tmpdir(), 'scanner-postgres-'));
const data = join(folder, 'data');
const run = (program: string, ...args: string[]) =>
  execFileSync(join(programs, program), ['-D', data, ...args], {
    ...user,
    cwd: folder,
    stdio: ['ignore', 'ignore', 2],
  });

// Ctrl-C ends Vitest; this process stays to stop the database.
process.on('SIGINT', () => {});

try {
  if (user) chownSync(folder, user.uid, user.gid);
  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  run('initdb', '--username=postgres', '--pwfile=password', '--auth=scram-sha-256', '--encoding=UTF8', '--no-locale');

  const port = await freePort();
  // The tests kill our server, never the database, so it need not wait for the disk.
  const options = `-h 127.0.0.1 -p ${port} -k '' -c fsync=off -c max_connections=300`;
  run('pg_ctl', 'start', '--wait', '--log=log', '-o', options);

  const args = process.argv.length > 2 ? process.argv.slice(2) : ['server/test'];
  const env = {
    ...process.env,
    PATH: programs + delimiter + process.env.PATH,
    TEST_DATABASE_URL: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
  };
  const vitest = spawn('npx', ['--no', 'vitest', 'run', ...args], { env, stdio: 'inherit' });
  const [code] = (await once(vitest, 'exit')) as [number | null];
  process.exitCode = code ?? 1;
} finally {
  if (existsSync(join(data, 'postmaster.pid'))) run('pg_ctl', 'stop', '--wait', '--mode=immediate');
  rmSync(folder, { recursive: true, force: true });
}
