import { object, string } from 'yup';

import { normalizeCode } from '@/domain/common/codes';

export const MAX_VOUCHER_CODE_LENGTH = 40;

export const voucherCodeSchema = object({
  code: string()
    .required('codeRequired')
    .matches(/\S/, 'codeRequired')
    .max(MAX_VOUCHER_CODE_LENGTH),
}).noUnknown();

const SEPARATORS = ['', '-', ' '];

/**
 * Lists the usual ways to write `typedCode`: "Juice10" gives "JUICE10", "juice-10", "JUICE 10" and
 * so on. Firestore compares strings exactly, so a query needs each of them.
 */
export function listCodeSpellings(typedCode: string): string[] {
  const words = typedCode.match(/[a-z]+|\d+/gi) ?? [];
  const trimmedCode = typedCode.trim();
  const forms = [trimmedCode, ...SEPARATORS.map((separator) => words.join(separator))];
  const spellings = forms.flatMap((form) => [form.toUpperCase(), form.toLowerCase()]);
  return [...new Set([trimmedCode, normalizeCode(typedCode), ...spellings])];
}
