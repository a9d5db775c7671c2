// Proof files in IndexedDB. They are kept as bytes, since Safari's private windows refuse to store a Blob.
import { del, get, keys, set } from 'idb-keyval';
import { reconnectingStore } from './database.web';

const files = reconnectingStore('route-manager-proofs', 'files');
const objectUrls = new Map();

async function blobNamed(name) {
  const file = await get(name, files);
  return file ? new Blob([file.bytes], { type: file.type }) : null;
}

export const proofFiles = {
  async keep(name, { uri, text, type }) {
    const content = uri ? await fetch(uri) : new Blob([text]);
    await set(name, { bytes: await content.arrayBuffer(), type }, files);
  },
  dropCapture: async (uri) => URL.revokeObjectURL(uri),
  async formPart(name, type) {
    const blob = await blobNamed(name);
    return blob && new File([blob], name, { type });
  },
  async uriOf(name) {
    const blob = await blobNamed(name);
    if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
    return objectUrls.get(name) ?? null;
  },
  names: () => keys(files),
  async remove(name) {
    await del(name, files);
    URL.revokeObjectURL(objectUrls.get(name));
    objectUrls.delete(name);
  },
};
