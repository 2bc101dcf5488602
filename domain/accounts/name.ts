import { string } from 'yup';

/** `firestore.rules` applies the same limit to edits. */
export const MAX_NAME_LENGTH = 60;

export const nameSchema = string().required().matches(/\S/).max(MAX_NAME_LENGTH);

export function normalizeName(input: string): string {
  return input.trim().replace(/\s+/g, ' ');
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = normalizeName(name).split(' ');
  // Spreading keeps a character outside the Basic Multilingual Plane whole.
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
