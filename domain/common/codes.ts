/** Canonical form of a voucher, referral or gift card code: upper case, no spaces or hyphens. */
export function normalizeCode(input: string): string {
  return input.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}
