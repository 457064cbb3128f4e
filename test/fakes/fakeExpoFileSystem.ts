/** The cache, by URI. A directory's content is null. */
export const cacheEntries = new Map<string, number[] | null>();

export const Paths = { cache: 'file:///cache' };

// As in expo-file-system, create() throws if the entry exists, and delete() if it does not.
class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  get exists() {
    return this.uri === Paths.cache || cacheEntries.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of [...cacheEntries.keys()]) {
      if (`${uri}/`.startsWith(`${this.uri}/`)) cacheEntries.delete(uri);
    }
  }

  protected addEntry(content: number[] | null) {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    if (!this.parentDirectory.exists) throw new Error(`${this.uri} has no parent directory`);
    cacheEntries.set(this.uri, content);
  }
}

export class Directory extends Entry {
  create({ intermediates = false } = {}) {
    if (intermediates && !this.parentDirectory.exists) this.parentDirectory.create();
    this.addEntry(null);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...cacheEntries]
      .map(([uri, content]) => (content ? new File(uri) : new Directory(uri)))
      .filter((entry) => entry.parentDirectory.uri === this.uri);
  }
}

export class File extends Entry {
  get size() {
    return cacheEntries.get(this.uri)!.length;
  }

  create() {
    this.addEntry([]);
  }

  open() {
    const content = cacheEntries.get(this.uri)!;
    return { writeBytes: (bytes: Uint8Array) => content.push(...bytes), close() {} };
  }

  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return new Uint8Array(cacheEntries.get(this.uri)!);
  }
}
