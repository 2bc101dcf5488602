import { DAY_MS } from '@/domain/common/time';
import type { TestServer } from '@/test/support/server';

/** Requests the deletion and runs its job, 30 days later on the server's clock. */
export async function deleteAccount(server: TestServer, userId: string): Promise<void> {
  await server.call('requestDeletion', userId, {});
  server.clock.advance(30 * DAY_MS);
  await server.runJob('deleteRequestedAccounts');
}
