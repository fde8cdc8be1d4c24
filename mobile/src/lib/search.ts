const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’]/g;

/** Returns `text` in lower case, without accents or apostrophes. */
export function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').replace(APOSTROPHES, '').toLowerCase();
}

/** Returns whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

/** Compares two names, ignoring case, accents, spaces and hyphens. */
export function isSameLabel(first: string, second: string): boolean {
  const buildKey = (text: string): string => normalizeText(text).replace(/[\s-]/g, '');
  return buildKey(first) === buildKey(second);
}
