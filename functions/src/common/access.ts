import type { Transaction } from 'firebase-admin/firestore';

import type { Member } from '@/domain/accounts/types';
import { ApiFailure } from '@/domain/api';
import type { ServerServices } from '@/functions/src/services/types';

import type { Caller } from './feature';
import { getCollection, readDocument } from './firestore';

export type StaffMember = Member & { staffStoreId: string };

export function requireUid(caller: Caller): string {
  if (!caller.uid) throw new ApiFailure('signInRequired');
  return caller.uid;
}

/** Returns undefined for a member who does not exist or has asked for deletion. */
export async function readActiveMember(
  { firestore }: ServerServices,
  userId: string,
  transaction?: Transaction,
): Promise<Member | undefined> {
  const member = await readDocument(getCollection(firestore, 'users').doc(userId), transaction);
  return member?.deletionRequestedAt ? undefined : member;
}

/** Checks the user document, because an ID token outlives a revocation by up to an hour. */
export async function requireMember(
  { firestore }: ServerServices,
  caller: Caller,
  transaction?: Transaction,
): Promise<Member> {
  const reference = getCollection(firestore, 'users').doc(requireUid(caller));
  const member = await readDocument(reference, transaction);
  if (!member) throw new ApiFailure('profileRequired');
  if (member.deletionRequestedAt) throw new ApiFailure('accountDisabled');
  return member;
}

export function isStaffMember(member: Member): member is StaffMember {
  return member.role === 'staff' && Boolean(member.staffStoreId);
}

export async function requireStaff(services: ServerServices, caller: Caller): Promise<StaffMember> {
  const member = await requireMember(services, caller);
  if (!isStaffMember(member)) throw new ApiFailure('staffOnly');
  return member;
}
