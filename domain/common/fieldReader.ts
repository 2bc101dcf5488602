import type { DocumentFields } from './documents';
import type { FieldProblem, ParseResult } from './parsing';
import { getMalaysianDate, getStartOfMalaysianDay, isIsoDate, type IsoDate } from './time';

function isMap(value: unknown): value is DocumentFields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Reads the fields of a document that the operator wrote. A faulty field records a problem and
 * yields a placeholder, so that one pass finds every problem. It runs on every store and menu item
 * at launch, where yup is too slow.
 */
export class FieldReader {
  constructor(
    private readonly fields: DocumentFields,
    private readonly problems: FieldProblem[],
    private readonly pathPrefix = '',
  ) {}

  has(field: string): boolean {
    return (this.fields[field] ?? '') !== '';
  }

  /** Records a problem unless `field` already has one. */
  report(field: string, fix: string): void {
    const path = this.pathPrefix + field;
    if (this.problems.some((problem) => problem.field === path)) return;
    this.problems.push({ field: path, value: JSON.stringify(this.fields[field] ?? null), fix });
  }

  private reject<T>(field: string, fix: string, placeholder: T): T {
    this.report(field, fix);
    return placeholder;
  }

  readText(field: string): string {
    const value = this.fields[field];
    const text = typeof value === 'string' ? value.trim() : '';
    return text || this.reject(field, 'Use a string that is not empty.', '');
  }

  readOptionalText(field: string): string | undefined {
    return this.has(field) ? this.readText(field) : undefined;
  }

  readNumber(field: string): number {
    const value = this.fields[field];
    if (typeof value === 'number' && Number.isFinite(value)) return value;
    return this.reject(field, 'Use the type number, not string.', 0);
  }

  readInteger(field: string, min: number, max: number, unit = ''): number {
    const value = this.fields[field];
    if (typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max) {
      return value;
    }
    return this.reject(field, `Use a whole number from ${min} to ${max}${unit}.`, min);
  }

  readSen(field: string, min = 0): number {
    return this.readInteger(field, min, 1_000_000, ', in sen: RM12.00 is 1200');
  }

  readBoolean(field: string, defaultValue: boolean): boolean {
    const value = this.fields[field] ?? defaultValue;
    return typeof value === 'boolean' ? value : this.reject(field, 'Use the type boolean.', false);
  }

  readEnum<T extends string>(field: string, values: readonly [T, ...T[]]): T {
    const text = String(this.fields[field]).trim().toLowerCase();
    const match = values.find((value) => value.toLowerCase() === text);
    return match ?? this.reject(field, `Use one of: ${values.join(', ')}.`, values[0]);
  }

  readDate(field: string): IsoDate {
    const value = this.fields[field];
    if (value instanceof Date) return getMalaysianDate(value);
    if (typeof value === 'string' && isIsoDate(value.trim())) return value.trim();
    return this.reject(field, 'Use a timestamp or a date written as YYYY-MM-DD.', '1970-01-01');
  }

  /** A timestamp stays exact. A date becomes 00:00 Malaysian time, plus `dateOffsetMs`. */
  readInstant(field: string, dateOffsetMs = 0): Date {
    const value = this.fields[field];
    if (value instanceof Date) return value;
    return new Date(getStartOfMalaysianDay(this.readDate(field)).getTime() + dateOffsetMs);
  }

  /** An absent list is empty. */
  readList<T>(field: string, readElement: (list: FieldReader, index: string) => T): T[] {
    const value = this.fields[field] ?? [];
    if (!Array.isArray(value)) return this.reject(field, 'Use the type array.', []);
    const elements = Object.fromEntries(value.map((element, index) => [`[${index}]`, element]));
    const list = new FieldReader(elements, this.problems, this.pathPrefix + field);
    return Object.keys(elements).map((index) => readElement(list, index));
  }

  readTextList(field: string): string[] {
    return this.readList(field, (list, index) => list.readText(index));
  }

  readMapList<T>(field: string, readMap: (map: FieldReader) => T): T[] {
    return this.readList(field, (list, index) => {
      const value = list.fields[index];
      if (!isMap(value)) return list.reject(index, 'Use the type map.', []);
      return [readMap(new FieldReader(value, this.problems, `${list.pathPrefix}${index}.`))];
    }).flat();
  }

  reportDuplicates(field: string, identifiers: string[]): void {
    const duplicate = identifiers.find((id, index) => identifiers.indexOf(id) !== index);
    if (duplicate) this.report(field, `"${duplicate}" appears twice. Make each one unique.`);
  }
}

export function parseFields<T>(
  fields: DocumentFields,
  read: (reader: FieldReader) => T,
): ParseResult<T> {
  const problems: FieldProblem[] = [];
  const reader = new FieldReader(fields, problems);
  // The server sets it for a fault that only another document reveals, such as a duplicate code.
  if (fields.isExcluded === true) reader.report('isExcluded', 'See validationErrors.');
  const value = read(reader);
  return problems.length === 0 ? { isValid: true, value } : { isValid: false, problems };
}
