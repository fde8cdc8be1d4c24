export const MAX_FILE_BYTES = 10 * 1024 * 1024;

const SIGNATURES = [
  { type: 'jpeg', bytes: [0xff, 0xd8, 0xff] },
  { type: 'png', bytes: [0x89, 0x50, 0x4e, 0x47] },
  { type: 'pdf', bytes: [0x25, 0x50, 0x44, 0x46] },
] as const;

export type FileType = (typeof SIGNATURES)[number]['type'];

/** Returns the type that a file's first bytes identify, or null when the server would refuse it. */
export function detectFileType(headerBytes: Uint8Array): FileType | null {
  return (
    SIGNATURES.find(({ bytes }) => bytes.every((byte, index) => headerBytes[index] === byte))
      ?.type ?? null
  );
}
