import {
  accessKey,
  can,
  covers,
  inBranch,
  PERMISSIONS,
  seesSupplierDebts,
  seesSuppliers,
  STARTING_ROLES,
} from '@/domain/access';

const member = (permissions, branchIds = ['A']) => ({ owner: false, permissions, branchIds });
const owner = { owner: true, permissions: [], branchIds: [] };
const allowedTo = (test) => PERMISSIONS.filter((permission) => test(member([permission])));

test('a cashier only sells, and a manager does all but staff and branches', () => {
  expect(PERMISSIONS.filter((each) => can(member(STARTING_ROLES.Cashier), each))).toEqual(['sell']);
  expect(PERMISSIONS.filter((each) => !can(member(STARTING_ROLES.Manager), each))).toEqual([
    'manage_staff',
    'manage_branches',
  ]);
});

test('the owner has every permission and branch, and others only their own', () => {
  expect([PERMISSIONS.every((each) => can(owner, each)), inBranch(owner, 'Z')]).toEqual([true, true]);
  expect([
    can(member(['sell']), 'expenses', 'sell'),
    inBranch(member([]), 'A'),
    inBranch(member([]), 'B'),
  ]).toEqual([true, true, false]);
});

test('nobody covers the owner, or a permission or branch that they lack', () => {
  const lead = member(['manage_staff', 'sell']);
  expect(covers(lead, member(['sell']))).toBe(true);
  expect(
    [member(['sell', 'view_cost']), member(['sell'], ['A', 'B']), owner].map((other) => covers(lead, other)),
  ).toEqual([false, false, false]);
  expect([covers(owner, member(PERMISSIONS, ['B'])), covers(owner, owner)]).toEqual([true, false]);
});

test("suppliers' names go to more members than their debts", () => {
  expect(allowedTo(seesSupplierDebts)).toEqual(['purchase', 'manage_debts', 'view_reports']);
  expect(allowedTo(seesSuppliers)).toEqual(['purchase', 'manage_contacts', 'manage_debts', 'view_reports']);
});

test('two members have one key exactly when their access is the same', () => {
  expect(accessKey(member(['sell', 'expenses'], ['B', 'A']))).toBe(
    accessKey(member(['expenses', 'sell'], ['A', 'B'])),
  );
  const different = [
    owner,
    member(PERMISSIONS),
    member(['sell']),
    member(['sell'], ['A', 'B']),
    member(['sell'], ['AB']),
  ];
  expect(new Set(different.map(accessKey)).size).toBe(different.length);
});
