import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { exportApp, ROOT } from '../expo';

const dist = join(ROOT, 'dist');
const web = join(dist, 'web');

await rm(dist, { recursive: true, force: true });
await exportApp(['web'], web);

// The server sends a file's .gz twin to a browser that takes it.
for (const file of await readdir(web, { recursive: true })) {
  if (!/^(_expo|assets).*\.(js|wasm|ttf)$/.test(file)) continue;
  await writeFile(join(web, `${file}.gz`), gzipSync(await readFile(join(web, file))));
}

await build({
  entryPoints: [join(import.meta.dirname, 'command.ts')],
  outfile: join(dist, 'ingredient-scanner.js'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Native code cannot be bundled, so this is the package's one dependency.
  external: ['better-sqlite3'],
  // The bundled CommonJS libraries expect `require`.
  banner: {
    js: `#!/usr/bin/env node\nimport { createRequire as makeRequire } from 'node:module';\nconst require = makeRequire(import.meta.url);`,
  },
});
