import { plainAmount, plainQuantity } from '@/domain/typed-numbers';

const DECIMAL = /^-?\d+(\.\d+)?$/;

// Too many decimals give a fraction here, which the services must refuse.
const scaled = (digits) => (text) => {
  if (text === undefined || text === null) return text;
  if (typeof text !== 'string' || !DECIMAL.test(text)) throw new Error(`not a decimal string: ${text}`);
  return Number(`${text}e${digits}`);
};

export const toAmount = scaled(2);
export const toQuantity = scaled(3);

export function toInstant(text) {
  const at = text === undefined ? undefined : Date.parse(text);
  if (Number.isNaN(at)) throw new Error(`not a time: ${text}`);
  return at;
}

/** A figure that is compared by value, unlike a code or a receipt number. */
class Figure {
  constructor(readonly text) {}

  toJSON() {
    return this.text;
  }
}

export const amount = (value) => (value === null ? null : new Figure(plainAmount(value)));
export const quantity = (value) => new Figure(plainQuantity(value));

const isObject = (value) => typeof value === 'object' && value !== null;

/** Compares only the keys that are expected, and gives a line for each difference. */
export function mismatches(expected, got, key = '') {
  const differs = [`${key}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(got)}`];
  if (got instanceof Figure) {
    return typeof expected === 'string' && DECIMAL.test(expected) && +expected === +got.text ? [] : differs;
  }
  if (!isObject(expected) || !isObject(got)) return expected === got ? [] : differs;
  if (Array.isArray(got) && expected.length !== got.length) return differs;
  return Object.keys(expected).flatMap((name) => {
    const path = key ? `${key}.${name}` : name;
    return Object.hasOwn(got, name)
      ? mismatches(expected[name], got[name], path)
      : [`unknown expected key: ${path}`];
  });
}
