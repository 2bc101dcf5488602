import fc from 'fast-check';

import type { Simulation } from './simulation';

export interface Operation {
  run(simulation: Simulation): Promise<void>;
  toString(): string;
}

/** `weight` is the operation's relative frequency in a sequence. */
export function defineOperation<Input>(
  { name, weight }: { name: string; weight: number },
  input: fc.Arbitrary<Input>,
  run: (simulation: Simulation, input: Input) => Promise<void> | void,
): fc.WeightedArbitrary<Operation> {
  const arbitrary = input.map((value) => ({
    run: async (simulation: Simulation) => run(simulation, value),
    toString: () => `${name} ${JSON.stringify(value)}`,
  }));
  return { weight, arbitrary };
}

export const noInput = fc.constant({});
export const elementIndex = fc.nat(99);

/** Which element an operation acts on. One in five ignores whether the element is suitable. */
export const target = fc.record({
  index: elementIndex,
  isSuitable: fc.constantFrom(true, true, true, true, false),
});
export type Target = { index: number; isSuitable: boolean };

export function getElement<T>(elements: T[], index: number): T | undefined {
  return elements[index % elements.length];
}

export function findTarget<T>(
  elements: T[],
  { index, isSuitable }: Target,
  checkSuitability: (element: T) => boolean,
): T | undefined {
  return getElement(isSuitable ? elements.filter(checkSuitability) : elements, index);
}
