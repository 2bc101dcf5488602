import type { FieldProblem } from '@/domain/common/parsing';

const MAX_PROBLEM_COUNT = 50;
const MAX_VALUE_LENGTH = 200;

export function createProblem(field: string, value: unknown, fix: string): FieldProblem {
  return { field, value: JSON.stringify(value), fix };
}

/** Keeps a report below Firestore's document size limit, whatever the operator wrote. */
export function truncateProblems(problems: FieldProblem[]): FieldProblem[] {
  return problems
    .slice(0, MAX_PROBLEM_COUNT)
    .map((problem) => ({ ...problem, value: problem.value.slice(0, MAX_VALUE_LENGTH) }));
}
