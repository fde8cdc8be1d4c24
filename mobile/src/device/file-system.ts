import { type Directory, type File, FileMode } from 'expo-file-system';

const HEADER_BYTE_COUNT = 16;

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function readHeaderBytes(file: File): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(HEADER_BYTE_COUNT);
  } finally {
    handle.close();
  }
}
