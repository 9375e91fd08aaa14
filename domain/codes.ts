/** A, B, … Z, AA, AB, … for the first, second, … branch. A branch's code is also its id. */
export function branchCode(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : branchCode(Math.floor(index / 26) - 1) + letter;
}

export const BRANCH_CODE = /^[A-Z]{1,3}$/;

/** Unique without asking anyone, since each device has its own code and counter. */
export const receiptNumber = (branchId: string, deviceCode: number, counter: number): string =>
  `${branchId}-${deviceCode}-${String(counter).padStart(6, '0')}`;

export const RECEIPT_NUMBER = /^[A-Z]{1,3}-\d{1,9}-\d{6,12}$/;

/** How the receipt numbers meant by `125`, `3-125` or `a 3 000125` end: `-000125`, `-3-000125`, `-A-3-000125`. */
export function receiptEnding(typed: string): string | undefined {
  const parts = typed.toUpperCase().match(/[A-Z]+|\d+/g) ?? [];
  const counter = parts.pop();
  if (!counter || !/^\d+$/.test(counter)) return undefined;
  return ['', ...parts, counter.replace(/^0+/, '').padStart(6, '0')].join('-');
}
