import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';

import { createFirestore } from './common/firestore';
import { ORDER_PATH_MIN_INSTANCES, SECRETS } from './config/parameters';
import { readServerConfig, type ServerConfig } from './config/readServerConfig';
import { createFunctions } from './createFunctions';
import { ORDER_PATH_HTTPS_FUNCTIONS, ORDER_PATH_TRIGGERS } from './orderPath';
import { createAirwallexGateway } from './services/airwallex/createAirwallexGateway';
import { createAppleTokenRevoker } from './services/apple/createAppleTokenRevoker';
import { createPushSender } from './services/push/createPushSender';
import { createSmtpSmsSender } from './services/sms/createSmtpSmsSender';
import { systemClock } from './services/systemClock';

setGlobalOptions({ secrets: Object.values(SECRETS), memory: '512MiB' });

// Parameters have no value while the CLI loads this file to deploy it. `onInit` runs only in a
// deployed instance, before its first invocation.
let config: ServerConfig;
onInit(() => {
  config = readServerConfig();
});

const app = initializeApp();
const orderPathNames = [...ORDER_PATH_HTTPS_FUNCTIONS, ...ORDER_PATH_TRIGGERS];

export = createFunctions(
  {
    firestore: createFirestore(app),
    auth: getAuth(app),
    clock: systemClock,
    paymentGateway: createAirwallexGateway(() => config.airwallex, systemClock),
    smsSender: createSmtpSmsSender(() => config.smtp),
    pushSender: createPushSender(() => config.apns),
    appleTokenRevoker: createAppleTokenRevoker(() => config.apple),
    getSettings: () => config.settings,
  },
  (name) => (orderPathNames.includes(name) ? { minInstances: ORDER_PATH_MIN_INSTANCES } : {}),
);
