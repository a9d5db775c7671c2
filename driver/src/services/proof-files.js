// Proof files, in the app's documents. They are known by name alone, since iOS moves that folder on each update.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'proofs');
const fileNamed = (name) => new File(folder(), name);

export const proofFiles = {
  /** Keeps `text`, or the capture at `uri`, which is in a cache that the system may empty at any time. */
  async keep(name, { uri, text }) {
    folder().create({ intermediates: true, idempotent: true });
    if (uri) await new File(uri).copy(fileNamed(name));
    else fileNamed(name).write(text);
  },
  /** What to append to a form, or null when the file is gone. */
  async formPart(name, type) {
    const file = fileNamed(name);
    return file.exists ? { uri: file.uri, name, type } : null;
  },
  /** An address for an image or a player. */
  uriOf: async (name) => fileNamed(name).uri,
  textOf: (name) => fileNamed(name).text(),
  names: async () => (folder().exists ? folder().list() : []).map((file) => file.name),
  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
};
