import { File, Paths } from 'expo-file-system';

import { pickFile } from '@/device/file-picker';

import { clearFileSystem, createFile } from './file-system-support';

const JPEG_URI = 'file:///converted.jpg';

const mockLaunchPicker = jest.fn();
const mockRequestCameraPermission = jest.fn();
const mockSaveImage = jest.fn();
const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };

jest.mock('@/device/native-dismissal');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: () => mockLaunchPicker('document') }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: () => mockLaunchPicker('camera'),
  launchImageLibraryAsync: () => mockLaunchPicker('library'),
  requestCameraPermissionsAsync: () => mockRequestCameraPermission(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

function setPickedFile(content = '') {
  const { uri } = createFile(Paths.cache, 'picked', content);
  mockLaunchPicker.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  return uri;
}

function setImageSize(size) {
  mockContext.renderAsync.mockResolvedValue({
    ...size,
    saveAsync: mockSaveImage,
    release: jest.fn(),
  });
}

beforeEach(() => {
  clearFileSystem();
  jest.clearAllMocks();
  mockLaunchPicker.mockResolvedValue({ canceled: true, assets: null });
  mockRequestCameraPermission.mockResolvedValue({ granted: true });
  mockSaveImage.mockResolvedValue({ uri: JPEG_URI });
  setImageSize({ width: 800, height: 600 });
});

describe.each(['camera', 'library', 'document'] as const)('pickFile from the %s', (source) => {
  it('opens the matching picker', async () => {
    await pickFile(source);

    expect(mockLaunchPicker.mock.calls).toEqual([[source]]);
  });

  it('reports a cancellation', async () => {
    expect(await pickFile(source)).toEqual({ status: 'cancelled' });
  });

  it('re-encodes a JPEG, which drops its metadata', async () => {
    setPickedFile('\xFF\xD8\xFF\xE1');

    expect(await pickFile(source)).toEqual({ status: 'picked', uri: JPEG_URI });
  });
});

describe('pickFile without camera permission', () => {
  it.each([
    ['camera', 'denied'],
    ['library', 'picked'],
    ['document', 'picked'],
  ] as const)('reports the %s as %s', async (source, expectedStatus) => {
    mockRequestCameraPermission.mockResolvedValue({ granted: false });
    setPickedFile();

    expect((await pickFile(source)).status).toBe(expectedStatus);
  });
});

describe('photo conversion', () => {
  it.each([
    ['PNG', '\x89PNG\r\n\x1A\n'],
    ['HEIC', '\0\0\0\x18ftypheic'],
    ['WebP', 'RIFF\n\0\0\0WEBP'],
  ])('saves a %s document as a JPEG', async (_format, content) => {
    setPickedFile(content);

    await pickFile('document');

    expect(mockSaveImage).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it.each([
    ['a PDF', '%PDF-1.7'],
    ['a CSV file', 'name,birth year'],
    ['a video', '\0\0\0\x18ftypmp42'],
    ['an empty file', ''],
  ])('returns %s unchanged', async (_format, content) => {
    const uri = setPickedFile(content);

    expect(await pickFile('document')).toEqual({ status: 'picked', uri });
  });

  it.each([
    [4032, 3024, { width: 2000, height: 1500 }],
    [1179, 2556, { width: 923, height: 2000 }],
  ])('downscales %i by %i pixels to %j', async (width, height, expectedSize) => {
    setPickedFile();
    setImageSize({ width, height });

    await pickFile('library');

    expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('never upscales', async () => {
    setPickedFile();
    setImageSize({ width: 1999, height: 600 });

    await pickFile('library');

    expect(mockContext.resize).not.toHaveBeenCalled();
  });

  it('deletes the copy that has the metadata', async () => {
    const uri = setPickedFile();

    await pickFile('library');

    expect(new File(uri).exists).toBe(false);
  });

  it('rejects when the photo cannot be decoded', async () => {
    setPickedFile('\xFF\xD8\xFF');
    mockContext.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

    await expect(pickFile('document')).rejects.toThrow('Loading bitmap failed');
  });
});
