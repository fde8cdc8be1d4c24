import { openURL } from 'expo-linking';

// Digits and the separators written between them. A letter, comma or slash ends the number.
const NUMBER_PATTERN = /(?:\+\s*|\*)?\d[\d\s().\u2010-\u2015-]*/g;
const PARENTHESIZED_NOTE_PATTERN = /\([^()]*[a-z][^()]*\)/gi;

export async function callPhoneNumber(phoneNumber: string): Promise<void> {
  const dialString = getDialString(phoneNumber);
  if (dialString === undefined) throw new Error('phoneNumber contains no digits.');
  await openURL(`tel:${dialString}`);
}

/** Returns the longest number in `text`, so an extension or a second number is never appended. */
function getDialString(text: string): string | undefined {
  const numbers = text.replace(PARENTHESIZED_NOTE_PATTERN, ',').match(NUMBER_PATTERN) ?? [];
  const dialStrings = numbers.map(normalizeNumber);
  return dialStrings.sort((first, second) => second.length - first.length)[0];
}

function normalizeNumber(number: string): string {
  // The trunk prefix in "+44 (0)20" is not dialled after a country code.
  const dialledPart = number.startsWith('+') ? number.replace('(0)', '') : number;
  return dialledPart.replace(/[^\d+*]/g, '');
}
