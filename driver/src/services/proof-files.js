// Proof files, in the app's documents. They are known by name alone, since iOS moves that folder on each update.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'proofs');
const fileNamed = (name) => new File(folder(), name);

export const proofFiles = {
  /** Keeps `text`, or a copy of the capture at `uri`, which is in a cache that the system may empty at any time. */
  async keep(name, { uri, text }) {
    folder().create({ intermediates: true, idempotent: true });
    if (uri) await new File(uri).copy(fileNamed(name));
    else fileNamed(name).write(text);
  },
  /** Called once the capture's proof is saved. Until then it stays, so that a failed save can be tried again. */
  async dropCapture(uri) {
    new File(uri).delete();
  },
  /** What to append to a form, or null when the file is gone. */
  async formPart(name, type) {
    const file = fileNamed(name);
    return file.exists ? { uri: file.uri, name, type } : null;
  },
  /** An address for an image or a player. */
  uriOf: async (name) => fileNamed(name).uri,
  names: async () => (folder().exists ? folder().list() : []).map((file) => file.name),
  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
};
