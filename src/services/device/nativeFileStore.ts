import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from './Adapters';

const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/generated`;
const RETAINED_DIRECTORY = `${DocumentDirectoryPath}/retained`;

function toPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

function toUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function removePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

export async function readFileSize(uri: string): Promise<number> {
  return (await stat(toPath(uri))).size;
}

export const nativeFileStore: FileStore = {
  readBase64: file => readFile(toPath(file.uri), 'base64'),

  async writeTemporaryFile({ name, contentType, content, encoding }) {
    const path = `${TEMPORARY_DIRECTORY}/${name}`;
    await mkdir(TEMPORARY_DIRECTORY);
    await writeFile(path, content, encoding);
    const uri = toUri(path);
    return { uri, name, contentType, sizeBytes: await readFileSize(uri) };
  },

  async retainFile(file, key) {
    const path = `${RETAINED_DIRECTORY}/${key}`;
    await mkdir(RETAINED_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(toPath(file.uri), path);
    return toUri(path);
  },

  async findRetainedFile(key) {
    const path = `${RETAINED_DIRECTORY}/${key}`;
    return (await exists(path)) ? toUri(path) : null;
  },

  removeRetainedFile: key => removePath(`${RETAINED_DIRECTORY}/${key}`),

  async clear() {
    await Promise.all([removePath(TEMPORARY_DIRECTORY), removePath(RETAINED_DIRECTORY)]);
  },
};
