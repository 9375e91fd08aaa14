import { newId, START } from './api';

export const item = (path, payload, id = newId()) => ({ id, path, payload: { v: 1, at: START, ...payload } });

export const product = (more = {}) => item('product', { set: { name: 'Soap', price: 200_000 }, ...more });
export const contact = (type, more = {}) => item('contact', { type, set: { name: 'Juma' }, ...more });

export const sale = (more = {}, productId = 'soap') =>
  item('sale', {
    branchId: 'A',
    receiptNo: 'A-1-000001',
    lines: [{ productId, name: 'Soap', qty: 2000, price: 200_000 }],
    tenders: [{ method: 'cash', amount: 400_000 }],
    ...more,
  });

export const expense = (more = {}) =>
  item('expense', { branchId: 'A', category: 'Rent', method: 'cash', amount: 500_000, ...more });

export const voidOf = ({ id, payload }) =>
  item('void', { branchId: payload.branchId, saleId: id, reason: 'Mistake' });

export const returnOf = ({ id, payload }) =>
  item('return', {
    branchId: payload.branchId,
    saleId: id,
    lines: [{ line: 0, qty: 1000, returned: 0 }],
    payments: [{ method: 'cash', amount: 200_000 }],
  });

export const correctionOf = ({ id, payload }) =>
  item('correction', { branchId: payload.branchId, recordId: id, payment: 0, method: 'mobile' });

export const cancellationOf = ({ id, payload }) =>
  item('cancel', { branchId: payload.branchId, recordId: id });

/** A product, a customer and a supplier, with the ids `soap`, `customer` and `supplier`. */
export const basics = () => [
  { ...product(), id: 'soap' },
  { ...contact('customer'), id: 'customer' },
  { ...contact('supplier'), id: 'supplier' },
];
