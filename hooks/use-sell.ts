import { useState } from 'react';
import type { Cart } from '@/domain/cart';
import type { Tender } from '@/domain/methods';
import { Refusal } from '@/domain/refusal';
import type { Till } from '@/services/business/till';
import { haptics } from '@/services/device/haptics';
import { tillWords as words } from '@/utils/wording/till';
import { useReadAhead } from './use-live-query';
import { useObserved } from './use-observed';
import { openedRecordQuery } from './use-opened-record';

/** Sells the cart. A failure stays on show until the cart changes or is tried again. */
export function useSell(till: Till, onSold: (saleId: string) => void) {
  const { cart, selling } = useObserved(till.state);
  const readAhead = useReadAhead();
  const [failed, setFailed] = useState<{ cart: Cart; message: string }>();

  async function sell(tenders: Tender[]) {
    setFailed(undefined);
    let sale;
    try {
      sale = await till.sell(tenders, ({ id }) => readAhead(...openedRecordQuery(id)));
    } catch (error) {
      // Selling needs no network, so what is not a rule is the storage.
      const cause = error instanceof Refusal ? error.message : words.storageFull;
      haptics.warning();
      return setFailed({ cart: till.state.get().cart, message: words.notSaved(cause) });
    }
    if (!sale) return;
    haptics.success();
    onSold(sale.id);
  }

  return { sell, selling, failure: failed?.cart === cart ? failed.message : undefined };
}
