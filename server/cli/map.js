import { importMap } from '../maps/import.js';

/** Rewrites one line on a terminal. In a log, each step is printed once. */
function showProgress() {
  let shown;
  return ({ step, fraction }) => {
    if (step !== shown) process.stderr.write(process.stderr.isTTY ? (shown ? '\n' : '') : `${step}\n`);
    if (process.stderr.isTTY) process.stderr.write(`\r${step} ${Math.round(fraction * 100)}%`);
    shown = step;
  };
}

export async function importMapCommand({ dataDir, valhallaUrl }, file) {
  const { roads, addresses, canRoute } = await importMap({ file, dataDir, onProgress: showProgress() }).finally(
    () => process.stderr.isTTY && process.stderr.write('\n'),
  );
  console.log(`Imported ${roads} roads and ${addresses} addresses.`);
  if (!canRoute && !valhallaUrl) {
    console.log(
      'Valhalla has no build for this machine. Set VALHALLA_URL, or travel times stay straight-line estimates.',
    );
  }
}
