import fc from 'fast-check';
import { attempt } from '@/domain/refusal';

export const holds = (property, numRuns = 500) => fc.assert(property, { seed: 2027, numRuns });

export const refusalOf = (rule) => attempt(rule).refusal;

export const total = (numbers) => numbers.reduce((a, b) => a + b, 0);

/** `unit` is the currency's smallest amount, in hundredths. */
export const currencies = fc.constantFrom({ currency: 'TZS', unit: 1 }, { currency: 'UGX', unit: 100 });

/** Small amounts, where rounding shows, and large ones, where floats would fail. */
export const amountsIn = (unit) =>
  fc.oneof(fc.nat(20), fc.nat(100_000), fc.nat(10 ** 9 / unit)).map((units) => units * unit);

export const quantities = fc.oneof(
  fc.integer({ min: 1, max: 9 }).map((whole) => whole * 1000),
  fc.integer({ min: 1, max: 2000 }),
  fc.integer({ min: 1, max: 500_000 }),
);
