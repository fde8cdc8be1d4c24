import { File, Paths } from 'expo-file-system';

/** Empties the in-memory file system that jest-expo provides as the native module. */
export function clearFileSystem() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

/** Each character of `content` is one byte. */
export function createFile(directory, path, content = '') {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(Buffer.from(content, 'latin1'));
  return file;
}
