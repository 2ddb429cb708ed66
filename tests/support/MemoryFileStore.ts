import { randomUUID } from 'node:crypto';
import type { FileContent, FileStore } from '../../src/services/device/Adapters';
import type { LocalFile } from '../../src/services/device/LocalFile';

export class MemoryFileStore implements FileStore {
  readonly contentsByUri = new Map<string, Buffer>();

  /** Adds a file, as a picker would. */
  addFile(name: string, contentType: string, content: Buffer): LocalFile {
    const uri = `file:///temporary/${randomUUID()}`;
    this.contentsByUri.set(uri, content);
    return { uri, name, contentType, sizeBytes: content.length };
  }

  readFile({ uri }: LocalFile): Buffer {
    const content = this.contentsByUri.get(uri);
    if (!content) throw new Error(`no file has uri ${uri}`);
    return content;
  }

  readBase64(file: LocalFile): Promise<string> {
    return Promise.resolve(this.readFile(file).toString('base64'));
  }

  writeTemporaryFile({ name, contentType, content, encoding }: FileContent): Promise<LocalFile> {
    return Promise.resolve(this.addFile(name, contentType, Buffer.from(content, encoding)));
  }

  retainFile(file: LocalFile, key: string): Promise<string> {
    this.contentsByUri.set(getRetainedUri(key), this.readFile(file));
    return Promise.resolve(getRetainedUri(key));
  }

  findRetainedFile(key: string): Promise<string | null> {
    return Promise.resolve(
      this.contentsByUri.has(getRetainedUri(key)) ? getRetainedUri(key) : null,
    );
  }

  removeRetainedFile(key: string): Promise<void> {
    this.contentsByUri.delete(getRetainedUri(key));
    return Promise.resolve();
  }

  clear(): Promise<void> {
    this.contentsByUri.clear();
    return Promise.resolve();
  }
}

function getRetainedUri(key: string): string {
  return `file:///retained/${key}`;
}
