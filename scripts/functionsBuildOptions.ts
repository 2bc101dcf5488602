import type { BuildOptions } from 'esbuild';

/**
 * Loaded from node_modules: the Firebase SDKs, which the runtime shares with the bundle, and the
 * packages that are imported on use. The others are inlined, which shortens a cold start.
 */
export const EXTERNAL_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  '@parse/node-apn',
  'jose',
  'nodemailer',
] as const;

export function getFunctionsBuildOptions(entryPath: string, outputPath: string) {
  return {
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
    logLevel: 'warning',
  } satisfies BuildOptions;
}
