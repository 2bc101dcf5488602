import { FAKE_CREDENTIALS } from '@/dev/airwallex/config';
import { DEV_PROJECT_ID } from '@/dev/common/addresses';
import { UNREDEEMED_GIFT_CODE } from '@/dev/seed/loyalty';
import { STORES } from '@/dev/seed/stores';
import { TEST_LOGINS } from '@/dev/seed/testLogins';

const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test)\//;

/** Catches development data that was copied into a production module. */
const DEVELOPMENT_VALUES = [
  DEV_PROJECT_ID,
  UNREDEEMED_GIFT_CODE,
  ...Object.values(FAKE_CREDENTIALS),
  ...Object.values(TEST_LOGINS).flatMap(({ id, phone }) => [id, phone]),
  ...STORES.map(({ address }) => address),
];

interface Bundle {
  path: string;
  contents: Buffer;
  /** Relative to the repository root. */
  modulePaths: string[];
}

/** Throws if the bundle contains a fake, seed data or a test login. */
export function assertProductionOnly({ path, contents, modulePaths }: Bundle): void {
  const findings = [
    ...modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
    ...DEVELOPMENT_VALUES.filter((value) => contents.includes(value)),
  ];
  if (findings.length > 0) {
    throw new Error(`${path} contains development code or data: ${findings.join(', ')}`);
  }
}
