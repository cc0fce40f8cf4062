// npm runs `prepare` for `npm pack` and for an install from git, which both need the build. It also runs it for every
// install in a checkout, which does not.
import { execSync } from 'node:child_process';

const { npm_command: command, npm_config_local_prefix: installingInto } = process.env;

// npm passes --global on to the install that prepares a git clone, which then links the clone over the installation.
const {
  _PACOTE_NO_PREPARE_: preparingClone,
  npm_config_global: global,
  npm_config_install_links: copies,
} = process.env;
if (preparingClone && global === 'true' && copies !== 'true') {
  console.error(
    'To install from git with --global, add --install-links. Without it npm deletes what it has installed.',
  );
  process.exit(1);
}

if (command === 'pack' || command === 'publish' || installingInto !== process.cwd()) {
  // Standard output is kept for the name of the packed file.
  execSync('node scripts/install.js && node --import tsx scripts/package/build.ts', { stdio: ['ignore', 2, 2] });
}
