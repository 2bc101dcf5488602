import type { BuildOptions } from 'esbuild';

/** Inlines the project's own modules, and leaves packages to be loaded from node_modules. */
export function getFunctionsBuildOptions(entryPath: string, outputPath: string) {
  return {
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    packages: 'external',
    logLevel: 'warning',
  } satisfies BuildOptions;
}
