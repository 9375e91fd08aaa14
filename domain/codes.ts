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
