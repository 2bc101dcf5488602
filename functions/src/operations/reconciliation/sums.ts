/** Skips a value that is not an integer. The checks report such a document. */
export function sumField<Field extends string>(
  records: Partial<Record<NoInfer<Field>, number>>[],
  field: Field,
): number {
  return records.reduce((sum, record) => {
    const value: number = record[field] ?? 0;
    return Number.isSafeInteger(value) ? sum + value : sum;
  }, 0);
}

export function sumAmounts(records: { amountSen: number }[]) {
  return { count: records.length, amountSen: sumField(records, 'amountSen') };
}
