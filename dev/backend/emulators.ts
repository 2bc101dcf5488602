import { spawn } from 'node:child_process';
import { openSync, readFileSync, writeFileSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

import { DEV_PROJECT_ID, LOOPBACK_HOST } from '@/dev/common/addresses';

export const EMULATOR_LOG_PATH = 'emulators.log';
const CONFIG_PATH = 'firebase.dev.json';
const LAN_CONFIG_PATH = 'firebase.lan.json';
const POLL_INTERVAL_MS = 200;

// `emulators:exec` prints the marker when the emulators are ready, and stops them when its script
// ends. This script ends with its stdin, which also closes if this process is killed.
const READY_MARKER = 'Running script';
const WAIT_FOR_STDIN_SCRIPT = 'node -e "process.stdin.resume()"';

/** The CLI takes its listen address only from a config file in the repository root. */
function prepareConfig(listenHost: string): string {
  if (listenHost === LOOPBACK_HOST) return CONFIG_PATH;
  const config = readFileSync(CONFIG_PATH, 'utf8').replaceAll(LOOPBACK_HOST, listenHost);
  writeFileSync(LAN_CONFIG_PATH, config);
  return LAN_CONFIG_PATH;
}

export function readEmulatorLog(): string {
  return readFileSync(EMULATOR_LOG_PATH, 'utf8');
}

/** Starts the Auth, Firestore and Functions emulators. Returns the function that stops them. */
export async function startEmulators(listenHost: string): Promise<() => Promise<void>> {
  const logFile = openSync(EMULATOR_LOG_PATH, 'w');
  const options = ['--project', DEV_PROJECT_ID, '--config', prepareConfig(listenHost)];
  const child = spawn(
    'firebase',
    ['emulators:exec', ...options, '--only', 'auth,firestore,functions', WAIT_FOR_STDIN_SCRIPT],
    {
      // Out of Ctrl-C's reach: a second signal makes the CLI exit without stopping Firestore.
      detached: true,
      stdio: ['pipe', logFile, logFile],
      env: { ...process.env, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    },
  );
  const closed = new Promise((resolve) => child.on('close', resolve));
  let spawnError: Error | undefined;
  child.on('error', (error) => (spawnError = error));

  while (!readEmulatorLog().includes(READY_MARKER)) {
    if (spawnError) {
      throw new Error(`The Firebase CLI must be on PATH as "firebase": ${spawnError.message}`);
    }
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`The emulators did not start:\n${readEmulatorLog()}`);
    }
    await delay(POLL_INTERVAL_MS);
  }

  return async () => {
    child.stdin?.end();
    await closed;
  };
}
