import { inspect, isDeepStrictEqual } from 'node:util';

/** A broken rule. Faults with the same `rule` are one kind. */
export class Fault extends Error {
  constructor(rule, details) {
    super(`Broken: ${rule}\n${inspect(details, { depth: 5, breakLength: 140 })}`);
    this.rule = rule;
  }
}

export function expectThat(holds, rule, details) {
  if (!holds) throw new Fault(rule, details);
}

export const expectSame = (got, expected, rule, about) =>
  expectThat(isDeepStrictEqual(got, expected), rule, { about, got, expected });
