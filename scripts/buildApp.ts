import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';

import { assertProductionOnly } from './bundleCheck';
import { runMain } from './runMain';

const OUTPUT_DIRECTORY = 'dist/app';
const SOURCE_MAP_DIRECTORY = 'dist/sourcemaps';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(): void {
  // The Hermes compiler has no Linux build for Arm.
  const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
  // Metro's cache can hold the EXPO_PUBLIC_ values of an earlier build, hence --clear.
  const options = ['--output-dir', OUTPUT_DIRECTORY, '--source-maps', '--clear'];
  execFileSync('expo', ['export', ...options, ...(canCompileBytecode ? [] : ['--no-bytecode'])], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

runMain(async () => {
  exportBundles();
  mkdirSync(SOURCE_MAP_DIRECTORY, { recursive: true });
  const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
    const sourceMapPath = path.join(SOURCE_MAP_DIRECTORY, `${platform}.map`);
    // Source maps are not shipped.
    renameSync(`${bundlePath}.map`, sourceMapPath);
    assertProductionOnly({
      path: bundlePath,
      contents: readFileSync(bundlePath),
      modulePaths: readJson<{ sources: string[] }>(sourceMapPath).sources,
    });
  }
});
