import { File, Paths, UploadType } from 'expo-file-system';

import { fileStore } from '@/device/file-store';

import { clearFileSystem, createFile } from './file-system-support';

jest.mock('@react-native-documents/viewer', () => ({}));

beforeEach(clearFileSystem);
afterEach(() => jest.restoreAllMocks());

describe('getFileInfo', () => {
  it.each([
    ['%PDF-1.7 followed by the body', 29, '%PDF-1.7 followe'],
    ['%PDF', 4, '%PDF'],
    ['', 0, ''],
  ])('returns the size and header of "%s"', async (content, expectedSize, expectedHeader) => {
    const { uri } = createFile(Paths.cache, 'picked', content);

    const { byteCount, headerBytes } = await fileStore.getFileInfo(uri);

    expect(byteCount).toBe(expectedSize);
    expect(String.fromCharCode(...headerBytes)).toBe(expectedHeader);
  });

  it('rejects for an absent file', async () => {
    const { uri } = new File(Paths.cache, 'absent');

    await expect(fileStore.getFileInfo(uri)).rejects.toThrow('does not exist');
  });
});

describe('storeFile', () => {
  it('keeps the file when the system clears the cache directory', async () => {
    await fileStore.storeFile(createFile(Paths.cache, 'picked').uri, 'receipt');

    for (const entry of Paths.cache.list()) entry.delete();

    expect(await fileStore.hasStoredFile('receipt')).toBe(true);
  });
});

describe('deleteStoredFile', () => {
  it('deletes the file', async () => {
    await fileStore.storeFile(createFile(Paths.cache, 'picked').uri, 'receipt');

    await fileStore.deleteStoredFile('receipt');

    expect(await fileStore.hasStoredFile('receipt')).toBe(false);
  });

  it('resolves for an absent file', async () => {
    await expect(fileStore.deleteStoredFile('absent')).resolves.toBeUndefined();
  });
});

describe('uploadStoredFile', () => {
  let upload;

  beforeEach(() => {
    upload = jest.spyOn(File.prototype, 'upload');
    upload.mockResolvedValue({ status: 201, body: '{}', headers: {} });
  });

  function buildRequest(overrides = {}) {
    return {
      fileName: 'receipt',
      url: 'https://example.com/files',
      headers: {},
      fields: {},
      signal: new AbortController().signal,
      onProgress: jest.fn(),
      ...overrides,
    };
  }

  function getUploadOptions() {
    return upload.mock.lastCall[1];
  }

  it('sends a multipart request with the headers and fields', async () => {
    const headers = { Authorization: 'Bearer abc' };

    await fileStore.uploadStoredFile(buildRequest({ headers, fields: { uploadId: '1' } }));

    expect(getUploadOptions()).toMatchObject({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers,
      parameters: { uploadId: '1' },
    });
  });

  it('resolves for an HTTP error status', async () => {
    upload.mockResolvedValue({ status: 413, body: 'Too large', headers: {} });

    const response = await fileStore.uploadStoredFile(buildRequest());

    expect(response).toEqual({ status: 413, body: 'Too large' });
  });

  it('uses a foreground session, which rejects when offline', async () => {
    await fileStore.uploadStoredFile(buildRequest());

    expect(getUploadOptions().sessionType).toBe('foreground');
  });

  it.each([
    [{ bytesSent: 50, totalBytes: 200 }, [0.25]],
    [{ bytesSent: 50, totalBytes: -1 }, []],
  ])('reports the progress event %j as %j', async (progress, expectedFractions) => {
    const request = buildRequest();
    await fileStore.uploadStoredFile(request);

    getUploadOptions().onProgress(progress);

    expect(request.onProgress.mock.calls.flat()).toEqual(expectedFractions);
  });

  it('rejects when the signal is aborted', async () => {
    upload.mockRestore();
    const controller = new AbortController();
    controller.abort();

    const result = fileStore.uploadStoredFile(buildRequest({ signal: controller.signal }));

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('cacheFile', () => {
  it.each([
    ['key', 'application/pdf', 'key.pdf'],
    ['key', 'image/jpeg', 'key.jpg'],
    ['key.png', 'image/png', 'key.png'],
  ])('saves %s of type %s as %s', async (fileName, contentType, expectedName) => {
    const uri = await fileStore.cacheFile({ fileName, contentType, bytes: Uint8Array.of(1) });

    expect(new File(uri).name).toBe(expectedName);
  });

  it('replaces a file with the same name', async () => {
    const file = { fileName: 'key', contentType: 'application/pdf' };
    await fileStore.cacheFile({ ...file, bytes: Uint8Array.of(1, 1) });

    const uri = await fileStore.cacheFile({ ...file, bytes: Uint8Array.of(2) });

    expect(await new File(uri).bytes()).toEqual(Uint8Array.of(2));
  });
});

describe('deleteAllFiles', () => {
  it.each([
    ['document', 'uploads/receipt'],
    ['cache', 'downloads/key.pdf'],
    ['cache', 'DocumentPicker/passport.pdf'],
    ['cache', 'ImagePicker/photo.heic'],
    ['cache', 'ImageManipulator/photo.jpg'],
    ['cache', 'uploads/multipart-body'],
  ])('deletes %s/%s', async (directoryName, path) => {
    const file = createFile(Paths[directoryName], path);

    await fileStore.deleteAllFiles();

    expect(file.exists).toBe(false);
  });

  it.each([
    ['document', 'database/ruckcall.db'],
    ['cache', 'ExponentAsset-font.ttf'],
  ])('keeps %s/%s', async (directoryName, path) => {
    const file = createFile(Paths[directoryName], path);

    await fileStore.deleteAllFiles();

    expect(file.exists).toBe(true);
  });
});
