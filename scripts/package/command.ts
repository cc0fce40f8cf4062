// The installed `ingredient-scanner` command: the server's own, with defaults that suit an installation.
import { homedir } from 'node:os';
import { join } from 'node:path';

process.env.WEB_DIR ||= join(import.meta.dirname, 'web');
// An upgrade replaces the install folder, so data lives elsewhere. The demo's data is meant to be thrown away.
if (process.env.APP_MODE !== 'demo') process.env.DATA_DIR ||= join(homedir(), '.ingredient-scanner');

await import('../../server/src/cli');
