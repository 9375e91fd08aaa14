import fc from 'fast-check';
import { OWNER_ACCESS } from '@/domain/access';
import { Admission, parseSubmission } from '@/domain/operations/admission';
import { postFamily } from '@/domain/posting';
import { holds } from './arbitraries';

/** Admits `[path, payload]` steps a second apart. The first gets the id `op1`. */
function admitted(...steps) {
  const subjects = new Map([['asha', { kind: 'customer', kindAt: 0, used: true }]]);
  const admission = new Admission({ currency: 'TZS', branchIds: ['A'], subjects, records: [] });
  return steps.map(([path, entered], index) => {
    const [seq, at] = [index + 1, (index + 1) * 1000];
    const submission = parseSubmission({ id: `op${seq}`, path, payload: { v: 1, at, ...entered } });
    return admission.admit(submission, { uid: 'owner', access: OWNER_ACCESS }, seq, at);
  });
}

const post = (family) => postFamily(family, 'TZS');
const inBranch = (path, entered) => [path, { branchId: 'A', ...entered }];
const money = ({ effects }) => effects.money.map(({ method, change }) => [method, change]);

// Five at 2,000: 3,000 in cash, 1,000 by mobile money and 6,000 on credit.
const sale = inBranch('sale', {
  receiptNo: 'A-1-000001',
  customerId: 'asha',
  lines: [{ productId: 'soap', name: 'Soap', qty: 5_000, price: 2000_00 }],
  tenders: Object.entries({ cash: 3000_00, mobile: 1000_00, credit: 6000_00 }).map(([method, amount]) => ({
    method,
    amount,
  })),
});
const voided = inBranch('void', { saleId: 'op1', reason: 'Wrong customer' });
const returned = (qty, payments = []) =>
  inBranch('return', { saleId: 'op1', lines: [{ line: 0, qty, returned: 0 }], payments });
const corrected = (recordId, method) => inBranch('correction', { recordId, payment: 0, method });

test('a sale takes stock, brings money by method, and is owed its balance', () => {
  const [posting] = post(admitted(sale));
  expect(posting).toMatchObject({
    status: 'standing',
    at: 1000,
    owed: 6000_00,
    effects: { stock: [{ change: -5_000 }] },
  });
  expect(money(posting)).toEqual([
    ['cash', 3000_00],
    ['mobile', 1000_00],
  ]);
});

test('a void reverses the sale at its own time, and the sale drops out of the ageing', () => {
  const [sold, reversal] = post(admitted(sale, voided));
  expect(sold).toMatchObject({ status: 'voided', owed: 0 });
  expect(reversal).toMatchObject({
    at: 2000,
    effects: { stock: [{ change: 5_000 }], debts: [{ change: -6000_00 }] },
  });
  expect(money(reversal)).toEqual([
    ['cash', -3000_00],
    ['mobile', -1000_00],
  ]);
});

test('of two voids only the first in the log counts', () => {
  const [sold, first] = admitted(sale, voided);
  const unsent = { ...first, id: 'unsent', seq: 99, payload: { ...first.payload, at: 1500 } };
  expect(post([sold, unsent, first]).map(({ operation }) => operation.id)).toEqual(['op1', 'op2']);
});

test("a return lowers its own sale's balance, but not by money paid back and not below 0", () => {
  const soldAfter = (step) => post(admitted(sale, step))[0];
  expect(soldAfter(returned(1_000))).toMatchObject({ status: 'returned', owed: 4000_00 });
  expect(soldAfter(returned(1_000, [{ method: 'cash', amount: 500_00 }])).owed).toBe(4500_00);
  expect(soldAfter(returned(5_000)).owed).toBe(0);
});

test("the latest correction wins, acts at the payment's time, and is followed by a void", () => {
  const [sold, , , reversal] = post(
    admitted(sale, corrected('op1', 'card'), corrected('op1', 'bank'), voided),
  );
  expect([sold.at, money(sold)]).toEqual([
    1000,
    [
      ['bank', 3000_00],
      ['mobile', 1000_00],
    ],
  ]);
  expect(money(reversal)).toEqual([
    ['bank', -3000_00],
    ['mobile', -1000_00],
  ]);
});

test("a void's own correction leaves the sale as it was", () => {
  const [sold, reversal] = post(admitted(sale, voided, corrected('op2', 'mobile')));
  expect([money(sold)[0], money(reversal)[0]]).toEqual([
    ['cash', 3000_00],
    ['mobile', -3000_00],
  ]);
});

test('a cancelled sale is owed nothing', () => {
  expect(post(admitted(sale, inBranch('cancel', { recordId: 'op1' })))[0]).toMatchObject({
    status: 'cancelled',
    owed: 0,
  });
});

test('a later opening balance replaces the first, and is owed since its own date', () => {
  const family = admitted(
    ['contact', { type: 'customer', set: { name: 'Juma' }, opening: 5000_00 }],
    ['contact', { type: 'customer', contactId: 'op1', set: {}, opening: 3000_00, when: 10 }],
    ['contact', { type: 'customer', contactId: 'op1', set: { phone: '0712' } }],
  );
  expect(post(family)).toMatchObject([
    { at: 10, owed: 3000_00, effects: { debts: [{ contactId: 'op1', change: 3000_00 }] } },
  ]);
});

test('a family posts the same in any order of arrival', () => {
  const family = admitted(
    sale,
    corrected('op1', 'card'),
    returned(1_000, [{ method: 'cash', amount: 500_00 }]),
    corrected('op3', 'mobile'),
    corrected('op1', 'bank'),
  );
  holds(
    fc.property(fc.shuffledSubarray(family, { minLength: family.length }), (arrived) => {
      expect(post(arrived)).toEqual(post(family));
    }),
    100,
  );
});
