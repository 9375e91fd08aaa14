import { BRANCH_CODE, branchCode, RECEIPT_NUMBER, receiptEnding, receiptNumber } from '@/domain/codes';

test('branches are lettered like the columns of a spreadsheet, and no code repeats', () => {
  expect([0, 1, 25, 26, 51, 52, 701, 702].map(branchCode)).toEqual([
    'A',
    'B',
    'Z',
    'AA',
    'AZ',
    'BA',
    'ZZ',
    'AAA',
  ]);
  const codes = Array.from({ length: 2000 }, (_, index) => branchCode(index));
  expect(new Set(codes.filter((code) => BRANCH_CODE.test(code))).size).toBe(2000);
});

test('a receipt number is branch, device and a counter that may outgrow six digits', () => {
  const numbers = [receiptNumber('A', 3, 125), receiptNumber('AB', 12, 1_234_567)];
  expect(numbers).toEqual(['A-3-000125', 'AB-12-1234567']);
  for (const number of numbers) expect(number).toMatch(RECEIPT_NUMBER);
});

test('a receipt is looked up by as much of its number as was typed', () => {
  expect(['125', '3-125', 'a 3 000125', 'Asha', ''].map(receiptEnding)).toEqual([
    '-000125',
    '-3-000125',
    '-A-3-000125',
    undefined,
    undefined,
  ]);
});
