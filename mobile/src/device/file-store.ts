import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { FileInfo, FileStore, UploadRequest } from './device-services';
import { deleteCacheFiles, writeCacheFile } from './file-cache';
import { deleteIfExists, readHeaderBytes } from './file-system';
import { openFile } from './file-viewer';

const EXTENSION_BY_CONTENT_TYPE: Record<string, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
};

export const fileStore: FileStore = {
  getFileInfo: (uri) => runAsPromise(() => getFileInfo(uri)),
  storeFile,
  hasStoredFile: (fileName) => runAsPromise(() => getStoredFile(fileName).exists),
  deleteStoredFile: (fileName) => runAsPromise(() => deleteIfExists(getStoredFile(fileName))),
  uploadStoredFile,
  cacheFile: ({ fileName, contentType, bytes }) =>
    runAsPromise(() => writeCacheFile(appendExtension(fileName, contentType), bytes).uri),
  openFile,
  deleteCachedFiles: () => runAsPromise(deleteCacheFiles),
  deleteAllFiles: () => runAsPromise(deleteAllFiles),
};

/** Most expo-file-system calls are synchronous. This turns their exceptions into rejections. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

function getUploadDirectory(): Directory {
  return new Directory(Paths.document, 'uploads');
}

function getStoredFile(fileName: string): File {
  return new File(getUploadDirectory(), fileName);
}

function getFileInfo(uri: string): FileInfo {
  const file = new File(uri);
  return { byteCount: file.size, headerBytes: readHeaderBytes(file) };
}

async function storeFile(uri: string, fileName: string): Promise<void> {
  getUploadDirectory().create({ idempotent: true });
  await new File(uri).copy(getStoredFile(fileName), { overwrite: true });
}

async function uploadStoredFile(request: UploadRequest): Promise<{ status: number; body: string }> {
  const { status, body } = await getStoredFile(request.fileName).upload(request.url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    headers: request.headers,
    parameters: request.fields,
    signal: request.signal,
    // An iOS background session waits for connectivity instead of rejecting.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => {
      if (totalBytes > 0) request.onProgress(bytesSent / totalBytes);
    },
  });
  return { status, body };
}

/** iOS derives the type of a file from its extension. */
function appendExtension(fileName: string, contentType: string): string {
  const extension = EXTENSION_BY_CONTENT_TYPE[contentType] ?? '';
  return fileName.endsWith(extension) ? fileName : fileName + extension;
}

function deleteAllFiles(): void {
  deleteIfExists(getUploadDirectory());
  deleteCacheFiles();
}
