import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls `read` and returns its first truthy result. */
export async function waitUntil<T>(
  read: () => T | Promise<T>,
  timeoutMs = 30_000,
): Promise<NonNullable<T>> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const result = await read();
    if (result) return result;
    if (Date.now() > deadline)
      throw new Error(`No truthy result within ${timeoutMs} ms from ${read}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
