/**
 * `owner` owns the document or order. `staff` works at its store, and `revokedStaff` did: their ID
 * token still has the claims, and their user document no longer has the role.
 */
export const ROLES = [
  'guest',
  'owner',
  'otherMember',
  'staff',
  'otherStaff',
  'revokedStaff',
] as const;

export type Role = (typeof ROLES)[number];
