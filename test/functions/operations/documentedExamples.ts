import type { DocumentFields } from '@/domain/common/documents';
import { readProjectFile } from '@/test/support/access/sourceFiles';

export interface Example {
  /** `Create`, `Update`, or `writes` for a document that the server writes. */
  verb: string;
  path: string;
  json: string;
}

const EXAMPLE_PATTERN = /(Create|Update|writes) `([^`]+)`[^`]*:\n\n```json\n([^`]+)```/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT/;

export const PAGE_TEXT = readProjectFile('docs/operations.md');

/** The example under `heading` in docs/operations.md. */
export function findExample(heading: string): Example {
  const section = PAGE_TEXT.split(/^#+ /m).find((text) => text.startsWith(`${heading}\n`));
  const [, verb, path, json] = section?.match(EXAMPLE_PATTERN) ?? [];
  if (!verb || !path || !json) throw new Error(`Section "${heading}" has no example`);
  return { verb, path, json };
}

/** JSON has no timestamp type, so the page writes one as an ISO 8601 string. */
export function parseExample({ json }: Example): DocumentFields {
  return JSON.parse(json, (_key, value) =>
    typeof value === 'string' && TIMESTAMP_PATTERN.test(value) ? new Date(value) : value,
  );
}
