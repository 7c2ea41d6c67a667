import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// expo-file-system on a temporary directory. Like the package, it throws for a missing path and for
// an existing destination.

class Entry {
  constructor(base, name = '') {
    this.path = path.join(fileURLToPath(base.uri ?? base), name);
  }
  get name() {
    return path.basename(this.path);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  get lastModified() {
    return fs.statSync(this.path).mtimeMs;
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  async bytes() {
    return Uint8Array.from(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`File exists: uri=${destination.uri}`);
    fs.renameSync(this.path, destination.path);
  }
  rename(name) {
    const destinationPath = path.join(path.dirname(this.path), name);
    if (fs.existsSync(destinationPath)) throw new Error(`File exists: path=${destinationPath}`);
    fs.renameSync(this.path, destinationPath);
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory exists: uri=${this.uri}`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

const cachePath = fs.mkdtempSync(path.join(tmpdir(), 'file-system-'));

export const Paths = { cache: new Directory(pathToFileURL(`${cachePath}/`).href) };
