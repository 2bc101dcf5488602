import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import {
  onCall,
  onRequest,
  type CallableRequest,
  type HttpsOptions,
} from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { ApiFailure, FUNCTIONS_REGION as region } from '@/domain/api';
import { readSnapshot, type SnapshotLike } from '@/domain/common/documents';
import { MALAYSIAN_TIME_ZONE } from '@/domain/common/time';

import type { Callable, Caller, Job, Trigger } from './common/feature';
import { toHttpsError } from './common/httpsError';
import { callables, endpoints, jobs, triggers } from './registry';
import type { ServerServices } from './services/types';

const JOB_TIMEOUT_SECONDS = 540;

type DeploymentOptions = Pick<HttpsOptions, 'minInstances'>;

function getCaller({ auth, rawRequest }: CallableRequest): Caller {
  // Google's front end appends the address that it saw; the caller controls the earlier entries.
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return { uid: auth?.uid, ipAddress: forwardedAddress ?? rawRequest.ip ?? 'unknown' };
}

function readIfExists(snapshot?: SnapshotLike & { exists: boolean }) {
  return snapshot?.exists ? readSnapshot(snapshot) : undefined;
}

function createCallable(
  services: ServerServices,
  run: Callable<unknown>,
  options: DeploymentOptions,
) {
  return onCall({ ...options, region }, async (request) => {
    try {
      return await run(services, getCaller(request), request.data);
    } catch (error) {
      throw error instanceof ApiFailure ? toHttpsError(error) : error;
    }
  });
}

function createTrigger(services: ServerServices, trigger: Trigger, options: DeploymentOptions) {
  const document = `${trigger.collection}/{id}` as const;
  const triggerOptions = { ...options, region, document, retry: true };
  if (trigger.event === 'created') {
    return onDocumentCreated(
      triggerOptions,
      ({ data }) => data && trigger.run(services, { id: data.id, after: readSnapshot(data) }),
    );
  }
  return onDocumentWritten(
    triggerOptions,
    ({ data }) =>
      data &&
      trigger.run(services, {
        id: data.after.id,
        before: readIfExists(data.before),
        after: readIfExists(data.after),
      }),
  );
}

function createJob(services: ServerServices, { schedule, run }: Job) {
  return onSchedule(
    { region, schedule, timeZone: MALAYSIAN_TIME_ZONE, timeoutSeconds: JOB_TIMEOUT_SECONDS },
    () => run(services),
  );
}

function mapValues<Input, Output>(
  record: Record<string, Input>,
  transform: (value: Input, name: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, transform(value, name)]),
  );
}

/** Binds every feature's handlers to `services`, as Cloud Functions keyed by deployed name. */
export function createFunctions(
  services: ServerServices,
  getOptions: (functionName: string) => DeploymentOptions = () => ({}),
) {
  return {
    ...mapValues<Callable<unknown>, unknown>(callables, (run, name) =>
      createCallable(services, run, getOptions(name)),
    ),
    ...mapValues(triggers, (trigger, name) => createTrigger(services, trigger, getOptions(name))),
    ...mapValues(jobs, (job) => createJob(services, job)),
    ...mapValues(endpoints, (handle, name) =>
      onRequest({ ...getOptions(name), region }, (request, response) =>
        handle(services, request, response),
      ),
    ),
  };
}
