/** One fault in a document that the operator wrote. */
export interface FieldProblem {
  /** Path of the field, such as `sizes[0].priceSen`. */
  field: string;
  /** The stored value, as JSON. */
  value: string;
  fix: string;
}

export type ParseResult<T> =
  { isValid: true; value: T } | { isValid: false; problems: FieldProblem[] };

export function keepValid<T>(results: ParseResult<T>[]): T[] {
  return results.flatMap((result) => (result.isValid ? [result.value] : []));
}

export function getValidValue<T>(result: ParseResult<T>): T | undefined {
  return result.isValid ? result.value : undefined;
}
