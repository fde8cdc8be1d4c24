import { detectFileType } from '@/lib/files';

describe('detectFileType', () => {
  it.each([
    ['jpeg', '\xff\xd8\xff\xe0'],
    ['png', '\x89PNG\r\n\x1a\n'],
    ['pdf', '%PDF-1.7'],
  ])('recognizes the %s signature', (type, header) => {
    expect(detectFileType(Buffer.from(header, 'latin1'))).toBe(type);
  });

  it.each([
    ['an empty file', ''],
    ['a truncated signature', '\xff\xd8'],
    ['a GIF', 'GIF89a'],
    ['a ZIP archive', 'PK\x03\x04'],
    ['a signature at a later offset', ' %PDF-1.7'],
  ])('returns null for %s', (_description, header) => {
    expect(detectFileType(Buffer.from(header, 'latin1'))).toBeNull();
  });
});
