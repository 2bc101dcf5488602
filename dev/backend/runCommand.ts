import { runMain } from '@/scripts/runMain';

import { runWithBackend } from './withBackend';

runMain(async () => {
  const [command, ...extraArguments] = process.argv.slice(2);
  if (!command) throw new Error('Usage: npm run run-with-backend -- "<command>"');
  const quotedArguments = extraArguments.map((argument) => JSON.stringify(argument));
  return runWithBackend([command, ...quotedArguments].join(' '));
});
