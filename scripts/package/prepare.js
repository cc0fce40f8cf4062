// npm runs `prepare` for `npm pack` and for an install from git, which both need the build. It also runs it for every
// install in a checkout, which does not.
import { execSync } from 'node:child_process';

const { npm_command: command, npm_config_local_prefix: installingInto } = process.env;

if (command === 'pack' || command === 'publish' || installingInto !== process.cwd()) {
  // Standard output is kept for the name of the packed file.
  execSync('node scripts/install.js && node --import tsx scripts/package/build.ts', { stdio: ['ignore', 2, 2] });
}
