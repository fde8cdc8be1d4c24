import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfExists } from './file-system';

const APP_DIRECTORY_NAME = 'downloads';

// Native modules copy user files to these. iOS writes multipart request bodies to `uploads`.
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'uploads'];

const RESERVED_CHARACTERS = /[/\\:*?"<>|#%[\]^]/g;

export function writeCacheFile(fileName: string, content: string | Uint8Array): File {
  const safeFileName = fileName.replace(RESERVED_CHARACTERS, '-');
  const file = new File(Paths.cache, APP_DIRECTORY_NAME, safeFileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

/** Deletes the user's files only: the system has open files elsewhere in the cache directory. */
export function deleteCacheFiles(): void {
  for (const directoryName of [APP_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
    deleteIfExists(new Directory(Paths.cache, directoryName));
  }
}
