import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import { chromium, type Browser } from 'playwright-core';

import { waitUntil } from '@/test/support/waitUntil';

/** Not Metro's usual port, which a developer's own server may hold. */
const PREVIEW_PORT = 8082;
const START_TIMEOUT_MS = 120_000;

export interface Preview {
  url: string;
  browser: Browser;
  stop(): Promise<void>;
}

async function startMetro() {
  const url = `http://localhost:${PREVIEW_PORT}`;
  const metro = spawn(
    process.execPath,
    ['node_modules/expo/bin/cli', 'start', 'dev', '--localhost', '--port', String(PREVIEW_PORT)],
    {
      env: {
        ...process.env,
        NODE_ENV: 'development',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exit = once(metro, 'exit');
  await waitUntil(
    () =>
      fetch(url).then(
        ({ ok }) => ok,
        () => false,
      ),
    START_TIMEOUT_MS,
  );
  return {
    url,
    async stop() {
      metro.kill();
      await exit;
    },
  };
}

/** Serves the dev entry, unless PREVIEW_URL names a running server, and launches Chromium. */
export async function startPreview(): Promise<Preview> {
  const browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: ['--disable-gpu', '--disable-quic'],
  });
  const metro = process.env.PREVIEW_URL ? undefined : await startMetro();
  return {
    url: process.env.PREVIEW_URL ?? metro.url,
    browser,
    async stop() {
      await browser.close();
      await metro?.stop();
    },
  };
}
