import { ensureWebBuild, WEB_DIR } from './expo';

await ensureWebBuild();
process.env.WEB_DIR = WEB_DIR;
await import('../server/src/cli');
