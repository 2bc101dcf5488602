// Spaces, dashes, and the invisible formatting characters that text copied from a chat contains.
const IGNORED_CHARACTERS = /[\s\-\u2010-\u2015\u2212\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Canonical form of a voucher, referral or gift card code: upper case, no spaces or hyphens. */
export function normalizeCode(input: string): string {
  return input.replace(IGNORED_CHARACTERS, '').toUpperCase();
}
