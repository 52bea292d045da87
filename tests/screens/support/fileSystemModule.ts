import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

// expo-file-system's classes over a temporary folder. They refuse what the native ones refuse.

export const PHONE_FOLDER = fs.mkdtempSync(join(tmpdir(), 'vehicle-log-phone-'));

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? part.replace('file://', '')));
  }
  get uri() {
    return `file://${this.path}`;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists || !idempotent) fs.mkdirSync(this.path, { recursive: intermediates && !this.exists });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  get contentUri() {
    return `content://${this.path}`;
  }
  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  move(target) {
    if (target.exists) throw new Error('The destination already exists');
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }
  open() {
    const descriptor = fs.openSync(this.path, 'r+');
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.subarray(0, count);
      },
      writeBytes(bytes) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const Paths = {
  document: new Directory(PHONE_FOLDER, 'documents'),
  cache: new Directory(PHONE_FOLDER, 'cache'),
  availableDiskSpace: 1e10,
};
Paths.document.create();
Paths.cache.create();

/** Leaves a file in the cache, as a picker or the printer does, and answers its address. */
export function cachedFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

export const filesOnPhone = () =>
  fs.readdirSync(PHONE_FOLDER, { recursive: true }).filter((path) => fs.statSync(join(PHONE_FOLDER, path)).isFile());
