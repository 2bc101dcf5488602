import * as logger from 'firebase-functions/logger';

import { addDaysToDate, getMalaysianDate, isIsoDate, type IsoDate } from '@/domain/common/time';
import type { Job } from '@/functions/src/common/feature';
import type { ServerServices } from '@/functions/src/services/types';

import { checkDay } from './checkDay';
import { readCurrentState, type CurrentState } from './currentState';
import { readDayRecords } from './dayRecords';
import { summarizeMismatches } from './mismatches';
import { summarizeSales } from './summarizeSales';

const CATCH_UP_DAY_COUNT = 7;
const MAX_RERUN_COUNT = 31;

function getReports({ firestore }: ServerServices) {
  return firestore.collection('reconciliations');
}

/** Yesterday, each recent day that has no report, and each day that the operator marked `rerun`. */
async function listDueDates(services: ServerServices): Promise<IsoDate[]> {
  const today = getMalaysianDate(services.clock.now());
  const reports = getReports(services);
  const recentReferences = Array.from({ length: CATCH_UP_DAY_COUNT }, (_, index) =>
    reports.doc(addDaysToDate(today, -1 - index)),
  );
  const [recentReports, reruns] = await Promise.all([
    services.firestore.getAll(...recentReferences),
    reports.where('rerun', '==', true).limit(MAX_RERUN_COUNT).get(),
  ]);
  const dates = [...recentReports.filter(({ exists }) => !exists), ...reruns.docs]
    .map(({ id }) => id)
    .filter((id) => isIsoDate(id) && id <= today);
  return [...new Set([addDaysToDate(today, -1), ...dates])];
}

async function createReport(services: ServerServices, date: IsoDate, state: CurrentState) {
  const day = await readDayRecords(services, date);
  return {
    date,
    generatedAt: services.clock.now(),
    rerun: false,
    ...summarizeSales(day),
    ...state,
    ...summarizeMismatches([...(await checkDay(services, day)), ...state.mismatches]),
  };
}

export type ReconciliationReport = Awaited<ReturnType<typeof createReport>>;

/** Writes `reconciliations/{date}` and changes nothing else. The next run retries a failed day. */
export const reconcileDays: Job = {
  schedule: '0 4 * * *',
  async run(services) {
    const state = await readCurrentState(services);
    for (const date of await listDueDates(services)) {
      try {
        const report = await createReport(services, date, state);
        await getReports(services).doc(date).set(report);
        if (report.mismatchCount > 0) {
          logger.error(`reconciliations/${date} has ${report.mismatchCount} mismatch(es)`);
        }
      } catch (error) {
        logger.error(`Reconciling ${date} failed`, error);
      }
    }
  },
};
