// Stands in for expo-file-system.

export const disk = new Map<string, string>();
export const folders = { document: 'documents', cache: 'cache' };
export const nativeUpload = jest.fn();

export const Paths = folders;

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

export class Directory extends Entry {
  exists = true;

  create() {}

  delete() {
    for (const uri of disk.keys()) if (uri.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
}

export class File extends Entry {
  get exists() {
    return disk.has(this.uri);
  }

  async bytes() {
    return new TextEncoder().encode(this.read());
  }

  write(content: Uint8Array) {
    disk.set(this.uri, new TextDecoder().decode(content));
  }

  async move(destination: File) {
    disk.set(destination.uri, this.read());
    this.delete();
  }

  delete() {
    this.read();
    disk.delete(this.uri);
  }

  upload(url: string, options: object) {
    return nativeUpload(this.read(), url, options);
  }

  private read() {
    if (!this.exists) throw new Error(`No file at ${this.uri}.`);
    return disk.get(this.uri)!;
  }
}
