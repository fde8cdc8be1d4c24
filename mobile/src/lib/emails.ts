const EMAIL_ADDRESS = /^[^\s@<>(),;:"]+@[^\s@<>(),;:".]+(\.[^\s@<>(),;:".]+)+$/;
// A mail scanner that wraps a link percent-encodes its equals sign.
const TOKEN_PARAMETER = /token(?:=|%3D)([\w-]{16,})/i;
const BARE_TOKEN = /^([\w-]{16,})$/;

export function isEmailAddress(text: string): boolean {
  return EMAIL_ADDRESS.test(text.trim());
}

/** Splits a typed or pasted list into unique lower-case entries. "Ana <a@b.c>" becomes "a@b.c". */
export function splitEmailList(text: string): string[] {
  const entries = text
    .toLowerCase()
    .replace(/"[^"]*"/g, (quotedText) => (quotedText.includes('@') ? quotedText : ' '))
    .split(/[,;\n]/)
    .flatMap((recipient) => {
      const words = recipient.split(/[\s<>"]+/).filter(Boolean);
      return recipient.includes('<') ? words.filter((word) => word.includes('@')) : words;
    });
  return [...new Set(entries)];
}

/** Returns the token in a pasted invitation or sign-in link, a token pasted alone, or null. */
export function extractMagicToken(link: string): string | null {
  return (TOKEN_PARAMETER.exec(link) ?? BARE_TOKEN.exec(link.trim()))?.[1] ?? null;
}
