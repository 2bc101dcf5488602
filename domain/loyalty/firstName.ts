/** The part of a name that other members see, on a referral or a gift card. */
export function getFirstName(name: string): string {
  return name.trim().replace(/\s.*/s, '');
}
