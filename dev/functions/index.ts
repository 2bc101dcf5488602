import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { getFakeAirwallexConfig } from '@/dev/airwallex/config';
import { getDevServerUrl, getFunctionsUrl } from '@/dev/common/addresses';
import { LOCAL_SMTP_CONFIG } from '@/dev/common/smtpConfig';
import { createFirestore } from '@/functions/src/common/firestore';
import { createFunctions } from '@/functions/src/createFunctions';
import { createAirwallexGateway } from '@/functions/src/services/airwallex/createAirwallexGateway';
import { createSmtpSmsSender } from '@/functions/src/services/sms/createSmtpSmsSender';
import { systemClock } from '@/functions/src/services/systemClock';
import type { ServerServices } from '@/functions/src/services/types';

import { createBenchmarkBaseline } from './benchmarkBaseline';
import { fakePushSender } from './fakePushSender';
import { createJobEndpoint } from './jobEndpoint';

/** The address at which the app reaches this machine. */
const publicHost = process.env.EXPO_PUBLIC_BACKEND_HOST;
const app = initializeApp();

const services: ServerServices = {
  firestore: createFirestore(app),
  auth: getAuth(app),
  clock: systemClock,
  paymentGateway: createAirwallexGateway(
    () => getFakeAirwallexConfig(getDevServerUrl(), getDevServerUrl(publicHost)),
    systemClock,
  ),
  smsSender: createSmtpSmsSender(() => LOCAL_SMTP_CONFIG),
  pushSender: fakePushSender,
  appleTokenRevoker: { revoke: async () => {} },
  getSettings: () => ({
    hashSecret: 'fake-hash-secret',
    functionsBaseUrl: getFunctionsUrl(publicHost),
  }),
};

export = {
  ...createFunctions(services),
  devJobs: createJobEndpoint(services),
  benchmarkBaseline: createBenchmarkBaseline(services),
};
