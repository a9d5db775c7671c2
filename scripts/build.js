// Builds the pages that the server serves into dist/: the console, the customer's page, and the phone app's web build
// with its street map. A page whose sources have not changed is skipped.
// `node scripts/build.js console` builds one.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const root = path.resolve(import.meta.dirname, '..');
const vite = (page) => ({
  sources: [`web/${page}`, 'web/map'],
  args: (out) => ['node_modules/vite/bin/vite.js', 'build', `web/${page}`, '--outDir', out, '--logLevel', 'warn'],
});
const PAGES = {
  tracking: vite('tracking'),
  console: vite('console'),
  'route-map': vite('route-map'),
  driver: { sources: ['driver'], args: (out) => ['driver/scripts/export-web.mjs', out] },
};
const NOT_SOURCE = /^(\.|node_modules$|testing$|ios$|android$)|\.test\.jsx?$/;

function addToHash(hash, file) {
  if (!fs.statSync(file).isDirectory()) return hash.update(path.relative(root, file)).update(fs.readFileSync(file));
  for (const name of fs.readdirSync(file).sort()) if (!NOT_SOURCE.test(name)) addToHash(hash, path.join(file, name));
  return hash;
}

// The server sends these as they are, so that no request waits for compression.
function precompress(folder) {
  const files = fs
    .readdirSync(folder, { recursive: true })
    .filter((file) => /\.(js|mjs|css|html|svg|ttf|wasm)$/.test(file));
  for (const file of files.map((name) => path.join(folder, name))) {
    fs.writeFileSync(`${file}.gz`, gzipSync(fs.readFileSync(file), { level: 9 }));
  }
}

function build(name) {
  const { sources, args } = PAGES[name];
  const out = path.join(root, 'dist', name);
  const stamp = path.join(out, '.sources');
  const digest = [...sources, 'core/src', 'package-lock.json']
    .reduce((hash, source) => addToHash(hash, path.join(root, source)), createHash('sha256'))
    .digest('hex');
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === digest) return;

  console.error(`Building the ${name} page…`);
  // The old build is replaced only by a finished one.
  const next = `${out}.${process.pid}`;
  try {
    execFileSync(process.execPath, args(next), { cwd: root, stdio: ['ignore', 2, 2] });
    precompress(next);
    fs.rmSync(out, { recursive: true, force: true });
    fs.renameSync(next, out);
    fs.writeFileSync(stamp, digest);
  } finally {
    fs.rmSync(next, { recursive: true, force: true });
  }
}

const asked = process.argv.slice(2);
(asked.length > 0 ? asked : Object.keys(PAGES)).forEach(build);
