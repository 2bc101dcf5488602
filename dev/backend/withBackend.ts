import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { getDevServerUrl, LOOPBACK_HOST, PORTS } from '@/dev/common/addresses';
import { EMULATOR_ENVIRONMENT } from '@/dev/common/emulatorEnvironment';
import { createSeedData } from '@/dev/seed/createSeedData';
import { createCapturedIntent } from '@/dev/seed/payments';
import { seedEmulators } from '@/dev/seed/seedEmulators';
import { listJobs } from '@/dev/server/jobs';
import { startDevServer } from '@/dev/server/startDevServer';

import { readEmulatorLog, startEmulators } from './emulators';
import { buildDevFunctions } from './functionsBundle';
import { assertPortsFree } from './network';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const INTERRUPTED_EXIT_CODE = 130;

interface BackendOptions {
  /** The address at which the app reaches the backend. Any but loopback opens it to the network. */
  publicHost?: string;
  /** Rebuilds the functions when their source changes. */
  shouldWatch?: boolean;
  /** Runs once the backend is up, before the command. */
  onReady?(): Promise<void>;
}

async function assertFunctionsLoaded(): Promise<void> {
  await listJobs().catch(() => {
    throw new Error(`The functions did not load:\n${readEmulatorLog()}`);
  });
}

/** Adds each part's stop function to `stoppers` as it starts, so a failure can be cleaned up. */
async function startBackend(
  { publicHost = LOOPBACK_HOST, shouldWatch = false }: BackendOptions,
  stoppers: (() => Promise<void>)[],
) {
  const { metro: _metroPort, ...backendPorts } = PORTS;
  const listenHost = publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
  Object.assign(process.env, EMULATOR_ENVIRONMENT, { EXPO_PUBLIC_BACKEND_HOST: publicHost });
  await assertPortsFree(backendPorts);

  console.log('Starting the emulators, the fakes and the seed data…');
  stoppers.push(await buildDevFunctions({ shouldWatch }));
  stoppers.push(await startEmulators(listenHost));
  await assertFunctionsLoaded();
  const seedData = createSeedData(new Date(), `${getDevServerUrl(publicHost)}/images`);
  stoppers.push(await startDevServer(listenHost, seedData.payments.map(createCapturedIntent)));
  await seedEmulators(seedData);
}

async function runCommand(command: string, stopSignal: AbortSignal): Promise<number> {
  const child = spawn(command, { shell: true, stdio: 'inherit' });
  stopSignal.addEventListener('abort', () => child.kill(stopSignal.reason));
  const [exitCode] = await once(child, 'close');
  return exitCode ?? INTERRUPTED_EXIT_CODE;
}

/** Runs the shell command `command` while the backend is up, and returns its exit code. */
export async function runWithBackend(command: string, options: BackendOptions = {}) {
  const stopController = new AbortController();
  for (const signal of STOP_SIGNALS) process.on(signal, () => stopController.abort(signal));
  const stoppers: (() => Promise<void>)[] = [];
  try {
    await startBackend(options, stoppers);
    if (!stopController.signal.aborted) await options.onReady?.();
    if (stopController.signal.aborted) return INTERRUPTED_EXIT_CODE;
    return await runCommand(command, stopController.signal);
  } finally {
    for (const stop of stoppers.reverse()) await stop();
  }
}
