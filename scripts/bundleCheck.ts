const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test)\//;

/**
 * Catches development data that was copied into a production module. The values are repeated here
 * so that a release builds without dev/; the tests compare them with their sources.
 */
const DEVELOPMENT_VALUES = [
  'demo-petik',
  'fake-api-key',
  'fake-webhook-secret',
  'JUSSEGAR23456789',
  'cameron-greens',
  '+60123456789',
  '+60162345678',
  '+60173456789',
  '+60198765432',
  '+60137654321',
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
