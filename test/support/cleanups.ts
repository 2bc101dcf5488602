const cleanups: (() => unknown)[] = [];

export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

/** Runs the registered cleanups, latest first. */
export async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
