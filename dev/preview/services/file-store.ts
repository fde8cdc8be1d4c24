import type { FileStore, UploadRequest } from '@/device/device-services';

import { deleteByPrefix, readBytes, writeBytes } from './blob-storage';

const KEY_PREFIX = 'file:';

async function readUri(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

async function uploadStoredFile({
  fileName,
  url,
  headers,
  fields,
  signal,
  onProgress,
}: UploadRequest): ReturnType<FileStore['uploadStoredFile']> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([(await readBytes(KEY_PREFIX + fileName)) ?? '']), fileName);

  // Unlike fetch, XMLHttpRequest reports upload progress.
  const request = new XMLHttpRequest();
  request.open('POST', url);
  for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
  request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
  signal.addEventListener('abort', () => request.abort());
  return new Promise((resolve, reject) => {
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onloadend = () => reject(new Error(`POST ${url} failed`));
    request.send(form);
  });
}

export const fileStore: FileStore = {
  getFileInfo: async (uri) => {
    const bytes = await readUri(uri);
    return { byteCount: bytes.length, headerBytes: bytes.slice(0, 16) };
  },
  storeFile: async (uri, fileName) => writeBytes(KEY_PREFIX + fileName, await readUri(uri)),
  hasStoredFile: async (fileName) => (await readBytes(KEY_PREFIX + fileName)) !== undefined,
  deleteStoredFile: (fileName) => deleteByPrefix(KEY_PREFIX + fileName),
  uploadStoredFile,
  cacheFile: ({ contentType, bytes }) =>
    Promise.resolve(URL.createObjectURL(new Blob([bytes.slice()], { type: contentType }))),
  openFile: (uri) => Promise.resolve(void window.open(uri)),
  // A cached file is an object URL, which ends with the page.
  deleteCachedFiles: () => Promise.resolve(),
  deleteAllFiles: () => deleteByPrefix(KEY_PREFIX),
};
