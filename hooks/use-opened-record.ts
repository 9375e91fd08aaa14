import { openOperation } from '@/services/business/record-details';
import type { Shop } from '@/services/business/shop';
import { useLiveQuery } from './use-live-query';

export const openedRecordQuery = (id: string) =>
  [
    ['opened-record', id],
    ['documents', 'debts', 'money', 'stock', 'contacts', 'products'],
    (shop: Shop) => openOperation(shop, id),
  ] as const;

export const useOpenedRecord = (id: string) => useLiveQuery(...openedRecordQuery(id));
