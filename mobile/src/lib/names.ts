import { groupBy } from './collections';
import { normalizeText } from './search';

function splitWords(name: string): string[] {
  return name.split(/\s+/).filter(Boolean);
}

function getFirstLetter(word: string | undefined): string {
  return Array.from(word ?? '')[0]?.toUpperCase() ?? '';
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? '';
}

/** Returns "SH" for "Sam Hughes". */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = splitWords(name);
  return getFirstLetter(firstWord) + getFirstLetter(otherWords.at(-1));
}

/** Returns "Sam H." for "Sam Hughes". */
export function abbreviateName(name: string): string {
  const [firstWord = '', ...otherWords] = splitWords(name);
  return otherWords.length > 0 ? `${firstWord} ${getFirstLetter(otherWords.at(-1))}.` : firstWord;
}

/** Returns the shortest unambiguous form of each name: "Sam", "Sam H." or "Sam Hughes". */
export function listShortNames(names: readonly string[]): string[] {
  const namesByFirstName = groupBy(names, getFirstName);
  const namesByAbbreviation = groupBy(names, abbreviateName);
  return names.map((name) => {
    const firstName = getFirstName(name);
    if (namesByFirstName.get(firstName)?.length === 1) return firstName;
    const abbreviation = abbreviateName(name);
    return namesByAbbreviation.get(abbreviation)?.length === 1 ? abbreviation : name;
  });
}

/** Sorts alphabetically, ignoring case and accents. `localeCompare` is slow on Hermes. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: normalizeText(getText(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return sortByText(items, (item) => item.name);
}
