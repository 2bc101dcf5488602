import { parseArgs } from 'node:util';

import { getDevServerUrl, getFunctionsUrl, LOOPBACK_HOST, PORTS } from '@/dev/common/addresses';
import { postJson } from '@/dev/common/postJson';
import { TEST_LOGINS } from '@/dev/seed/testLogins';
import { ORDER_PATH_HTTPS_FUNCTIONS } from '@/functions/src/orderPath';
import { runMain } from '@/scripts/runMain';

import { EMULATOR_LOG_PATH } from './emulators';
import { assertPortsFree, getLanAddress } from './network';
import { runWithBackend } from './withBackend';

/** A function's first call starts its process. These calls are refused and change nothing. */
async function warmUpOrderPath(): Promise<void> {
  const names = ['requestCode', 'verifyCode', ...ORDER_PATH_HTTPS_FUNCTIONS];
  await Promise.all(names.map((name) => postJson(`${getFunctionsUrl()}/${name}`, { data: {} })));
}

function printInstructions(host: string): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ phone, name, description }) => `  ${phone}  ${name}: ${description}`,
  );
  console.log(`
Preview       http://${host === LOOPBACK_HOST ? 'localhost' : host}:${PORTS.metro}
Inbox         ${getDevServerUrl(host)}
Backend logs  ${EMULATOR_LOG_PATH}

Test logins (the six-digit code arrives in the inbox)
${logins.join('\n')}
`);
}

runMain(async () => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const publicHost = isLan ? getLanAddress() : LOOPBACK_HOST;
  await assertPortsFree({ metro: PORTS.metro });
  Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });

  // `exec` replaces the shell, which would not pass a signal on to Metro.
  const command = `exec expo start dev --port ${PORTS.metro} ${isLan ? '--lan' : '--localhost'}`;
  return runWithBackend(command, {
    publicHost,
    shouldWatch: true,
    async onReady() {
      await warmUpOrderPath();
      printInstructions(publicHost);
    },
  });
});
