import { randomUUID } from 'node:crypto';

import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { getFakeAirwallexConfig } from '@/dev/airwallex/config';
import { createFakeAirwallex } from '@/dev/airwallex/createFakeAirwallex';
import type { AttemptOutcome } from '@/dev/airwallex/intents';
import { EMULATOR_ENVIRONMENT } from '@/dev/common/emulatorEnvironment';
import { startHttpServer } from '@/dev/common/httpServer';
import type { CallableName, RequestOf, ResponseOf } from '@/domain/api';
import type { Collections } from '@/domain/collections';
import type { DocumentFields } from '@/domain/common/documents';
import type { Caller } from '@/functions/src/common/feature';
import { createFirestore, getTypedCollection } from '@/functions/src/common/firestore';
import { callables, jobs } from '@/functions/src/registry';
import { createAirwallexGateway } from '@/functions/src/services/airwallex/createAirwallexGateway';
import type { ServerServices } from '@/functions/src/services/types';

import { createBuilders } from './builders';
import { createEndpointRouter } from './endpointRouter';
import {
  createRecordingPushSender,
  createRecordingSmsSender,
  createRecordingTokenRevoker,
} from './recordingFakes';
import { createTestClock } from './testClock';
import { createTriggerRunner } from './triggerRunner';

type DocumentOf<Path> = Path extends keyof Collections ? Collections[Path] : DocumentFields;

/** An address from the range reserved for documentation. */
const DEFAULT_IP_ADDRESS = '192.0.2.1';

function createHandlerRunners(services: ServerServices) {
  /** `caller` is a uid, undefined for a guest, or a `Caller` where the IP address matters. */
  async function call<Name extends CallableName>(
    name: Name,
    caller: string | undefined | Caller,
    request: RequestOf<Name>,
  ): Promise<ResponseOf<Name>> {
    const run = callables[name];
    if (!run) throw new Error(`No callable is named ${name}`);
    const fullCaller =
      typeof caller === 'object' ? caller : { uid: caller, ipAddress: DEFAULT_IP_ADDRESS };
    return (await run(
      services,
      fullCaller,
      JSON.parse(JSON.stringify(request)),
    )) as ResponseOf<Name>;
  }

  async function runJob(name: string): Promise<void> {
    const job = jobs[name];
    if (!job) throw new Error(`No job is named ${name}`);
    await job.run(services);
  }

  async function runJobs(): Promise<void> {
    for (const name of Object.keys(jobs)) await runJob(name);
  }

  return { call, runJob, runJobs, runTriggers: createTriggerRunner(services) };
}

function createReaders({ firestore }: ServerServices) {
  return {
    /** Throws if the document does not exist. */
    async readDocument<Path extends string>(collectionPath: Path, id: string) {
      const collection = getTypedCollection<DocumentOf<Path>>(firestore, collectionPath);
      const document = (await collection.doc(id).get()).data();
      if (!document) throw new Error(`${collectionPath}/${id} does not exist`);
      return document;
    },

    async readDocuments<Path extends string>(collectionPath: Path) {
      const { docs } = await getTypedCollection<DocumentOf<Path>>(firestore, collectionPath).get();
      return docs.map((snapshot) => snapshot.data());
    },
  };
}

/**
 * Runs the real handlers in this process against the emulators, under a project ID of its own: it
 * starts empty, and no trigger, job or webhook runs until the test asks for it.
 */
export async function createTestServer({ now }: { now?: Date } = {}) {
  // For callers outside Jest, such as the benchmarks.
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const projectId = `demo-test-${randomUUID().slice(0, 13)}`;
  const firebaseApp = initializeApp({ projectId }, projectId);
  const clock = createTestClock(now);
  const airwallex = createFakeAirwallex({ clock });
  const httpApp = express().use(airwallex.router);
  const httpServer = await startHttpServer(httpApp);
  const functionsBaseUrl = `${httpServer.url}/functions`;

  const services = {
    firestore: createFirestore(firebaseApp),
    auth: getAuth(firebaseApp),
    clock,
    paymentGateway: createAirwallexGateway(() => getFakeAirwallexConfig(httpServer.url), clock),
    smsSender: createRecordingSmsSender(),
    pushSender: createRecordingPushSender(),
    appleTokenRevoker: createRecordingTokenRevoker(),
    getSettings: () => ({ hashSecret: 'test-hash-secret', functionsBaseUrl }),
  } satisfies ServerServices;
  httpApp.use('/functions', createEndpointRouter(services));

  /** The fake's intent for an order or gift card ID. */
  function getIntent(paymentId: string) {
    const intent = airwallex.intents.find((candidate) => candidate.merchant_order_id === paymentId);
    if (!intent) throw new Error(`No intent has merchant_order_id ${paymentId}`);
    return intent;
  }

  const deliverWebhooks = () => airwallex.sendDueEvents(`${functionsBaseUrl}/airwallexWebhook`);

  return {
    ...services,
    ...createHandlerRunners(services),
    ...createReaders(services),
    ...createBuilders(services),
    services,
    projectId,
    functionsBaseUrl,
    airwallex,
    getIntent,
    deliverWebhooks,

    /** Submits the hosted page and delivers the resulting webhooks. */
    async completePayment(paymentId: string, outcome: AttemptOutcome = 'succeeded') {
      airwallex.submitAttempt(getIntent(paymentId).id, outcome);
      await deliverWebhooks();
    },

    async stop() {
      await httpServer.stop();
      await services.firestore.terminate();
      await deleteApp(firebaseApp);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
