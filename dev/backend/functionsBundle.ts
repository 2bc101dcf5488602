import { context } from 'esbuild';

import { getFunctionsBuildOptions } from '@/scripts/functionsBuildOptions';

/**
 * Builds the bundle that the Functions emulator loads, and reloads whenever it changes. A failed
 * build rejects and leaves the previous bundle in place.
 */
export async function buildDevFunctions({ shouldWatch }: { shouldWatch: boolean }) {
  const buildContext = await context(
    getFunctionsBuildOptions('dev/functions/index.ts', 'dev/functions/lib/index.js'),
  );
  await buildContext.rebuild();
  if (shouldWatch) await buildContext.watch();
  return () => buildContext.dispose();
}
