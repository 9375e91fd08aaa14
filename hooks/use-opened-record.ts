import { openOperation } from '@/services/business/record-details';
import { useLiveQuery } from './use-live-query';

export const useOpenedRecord = (id: string) =>
  useLiveQuery(
    ['opened-record', id],
    ['documents', 'debts', 'money', 'stock', 'contacts', 'products'],
    (shop) => openOperation(shop, id),
  );
