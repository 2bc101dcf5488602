import { AsyncLocalStorage } from 'node:async_hooks';

import type { Simulation } from './simulation';

const INTENT_METHOD_NAMES = ['createIntent', 'getIntent', 'cancelIntent'] as const;
const OTHER_METHOD_NAMES = ['findIntent', 'createRefund', 'listRefunds'] as const;

type AsyncMethod = (...parameters: unknown[]) => Promise<unknown>;

function wrapMethod<Owner>(
  owner: Owner,
  name: keyof Owner,
  wrapper: (callOriginal: () => Promise<unknown>) => Promise<unknown>,
): void {
  const original = (owner[name] as AsyncMethod).bind(owner);
  const wrapped: AsyncMethod = (...parameters) => wrapper(() => original(...parameters));
  Object.assign(owner as object, { [name]: wrapped });
}

/** Returns the list that receives the name of each external call made inside a transaction. */
export function recordCallsInTransactions({ server }: Simulation): string[] {
  const transactionScope = new AsyncLocalStorage<boolean>();
  const methodNames: string[] = [];
  const createRecorder = (name: string) => (callOriginal: () => Promise<unknown>) => {
    if (transactionScope.getStore()) methodNames.push(name);
    return callOriginal();
  };

  wrapMethod(server.firestore, 'runTransaction', (run) => transactionScope.run(true, run));
  wrapMethod(server.pushSender, 'send', createRecorder('send'));
  for (const name of [...INTENT_METHOD_NAMES, ...OTHER_METHOD_NAMES]) {
    wrapMethod(server.paymentGateway, name, createRecorder(name));
  }
  return methodNames;
}

/**
 * Runs the next of `simulation.interleavings` before the server receives an intent, which is then
 * outdated. Unlike real concurrency, this race is the same on every run.
 */
export function enableInterleavings(simulation: Simulation): void {
  for (const name of INTENT_METHOD_NAMES) {
    wrapMethod(simulation.server.paymentGateway, name, async (callOriginal) => {
      const intent = (await callOriginal()) as { paymentId: string };
      const interleave = simulation.interleavings.shift();
      if (interleave) {
        simulation.faultCounts.interleavedRequest += 1;
        // The server would take a rejection for a failure of Airwallex.
        await interleave(intent.paymentId).catch((error) => simulation.errors.push(error));
      }
      return intent;
    });
  }
}
