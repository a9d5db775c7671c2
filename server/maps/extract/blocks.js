// Reads an .osm.pbf file a block at a time, and names the cause when it can't.
import fs from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { UsageError } from '../../util/errors.js';

function refusalFor(cause) {
  // The parser reads zlib only, and names what else it meets as the file does: raw, lz4_data, zstd_data.
  const packing = /^inflating (?:OBSOLETE_)?(raw|[a-z0-9]+(?=_data))/.exec(cause.message)?.[1];
  if (!packing) return new UsageError('The map file is damaged or cut short. Download it again.', { cause });
  return new UsageError(
    `The map file is ${packing === 'raw' ? 'uncompressed' : `compressed with ${packing}`}, and only the usual zlib ` +
      'compression can be read. Convert it with: osmium cat FILE -o map.osm.pbf',
  );
}

// The parser throws from inside its stream callbacks, where nothing can catch it.
class Parser extends OSMTransform {
  #guard(step, done) {
    try {
      step();
    } catch (cause) {
      done(refusalFor(cause));
    }
  }

  _transform(chunk, encoding, done) {
    this.#guard(() => super._transform(chunk, encoding, done), done);
  }

  _flush(done) {
    this.#guard(() => super._flush(done), done);
  }
}

async function openExtract(file) {
  const unreadable = ({ code }) => {
    throw new UsageError(code === 'ENOENT' ? `There is no file at ${file}.` : `${file} can't be read (${code}).`);
  };
  const handle = await fs.open(file).catch(unreadable);
  try {
    const { buffer } = await handle.read(Buffer.alloc(32), 0, 32, 0).catch(unreadable);
    if (!buffer.includes('OSMHeader')) throw new UsageError(`${file} is not an OpenStreetMap .osm.pbf file.`);
    return handle;
  } catch (error) {
    await handle.close();
    throw error;
  }
}

/** Calls `onBlock` with each block's nodes, ways and relations, and the share of the file read so far. */
export async function readBlocks(file, onBlock) {
  const handle = await openExtract(file);
  const { size } = await handle.stat();
  const bytes = handle.createReadStream({ start: 0 });
  await pipeline(bytes, new Parser(undefined, { readableHighWaterMark: 1 }), async (blocks) => {
    for await (const block of blocks) onBlock(block, bytes.bytesRead / size);
  });
}
