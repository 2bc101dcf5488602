import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { context, type Plugin } from 'esbuild';

import { getFunctionsBuildOptions } from '@/scripts/functionsBuildOptions';

/**
 * The emulator restarts every function whenever the bundle is written. esbuild's own writer would
 * also delete the bundle after a failed build.
 */
const writeChangedBundlePlugin: Plugin = {
  name: 'writeChangedBundle',
  setup(build) {
    let writtenHash: string | undefined;
    build.onEnd(({ outputFiles }) => {
      const bundle = outputFiles?.[0];
      if (!bundle || bundle.hash === writtenHash) return;
      mkdirSync(path.dirname(bundle.path), { recursive: true });
      writeFileSync(bundle.path, bundle.contents);
      writtenHash = bundle.hash;
    });
  },
};

/** Builds the bundle that the Functions emulator loads. Returns the function that stops watching. */
export async function buildDevFunctions({ shouldWatch }: { shouldWatch: boolean }) {
  const buildContext = await context({
    ...getFunctionsBuildOptions('dev/functions/index.ts', 'dev/functions/lib/index.js'),
    write: false,
    plugins: [writeChangedBundlePlugin],
  });
  await buildContext.rebuild();
  if (shouldWatch) await buildContext.watch();
  return () => buildContext.dispose();
}
