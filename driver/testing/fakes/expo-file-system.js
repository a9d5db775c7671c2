// Files by uri, with the library's own strictness: a missing file or folder throws.
export const disk = { files: new Map(), folders: new Set(), documents: 'file:///app-1/Documents' };

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

function demand(condition, uri) {
  if (!condition) throw new Error(`${uri} does not exist`);
}

export class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
    this.name = this.uri.split('/').at(-1);
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  write(content) {
    demand(disk.folders.has(parentOf(this.uri)), parentOf(this.uri));
    disk.files.set(this.uri, content);
  }
  async copy(destination) {
    demand(this.exists, this.uri);
    destination.write(disk.files.get(this.uri));
  }
  delete() {
    demand(disk.files.delete(this.uri), this.uri);
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return disk.folders.has(this.uri);
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    disk.folders.add(this.uri);
  }
  list() {
    demand(this.exists, this.uri);
    return [...disk.files.keys()].filter((uri) => parentOf(uri) === this.uri).map((uri) => new File(uri));
  }
}

export const Paths = {
  get document() {
    return new Directory(disk.documents);
  },
};
