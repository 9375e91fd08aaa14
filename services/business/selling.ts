import { receiptNumber } from '@/domain/codes';
import type { OperationOf } from '@/domain/operations/registry';
import { deleteDraft } from '../database/repositories/drafts';
import { familyMembers } from '../database/repositories/operations';
import { recordIn, type Entered } from './recording';
import type { Shop } from './shop';

export const CART_DRAFT = 'cart';

/**
 * Saves a sale under the next receipt number. A sale from a cart takes the cart's id and removes the cart in
 * the same transaction, so that confirming twice makes one sale, and a failed save keeps the cart.
 */
export function makeSale(
  shop: Shop,
  entered: Omit<Entered<'sale'>, 'receiptNo'>,
  cartId?: string,
): Promise<OperationOf<'sale'>> {
  return shop.db.transaction(async (tx) => {
    if (cartId !== undefined) {
      await deleteDraft(tx, CART_DRAFT, cartId);
      const made = (await familyMembers(tx, [cartId])).find((operation) => operation.path === 'sale');
      if (made) return made;
    }
    const { profile, state } = shop.replica;
    const counter = (state.receiptCounters[profile.business.id] ?? 0) + 1;
    const receiptNo = receiptNumber(entered.branchId, profile.deviceCode, counter);
    await shop.replica.save(tx, {
      receiptCounters: { ...state.receiptCounters, [profile.business.id]: counter },
    });
    return recordIn(shop, tx, 'sale', { ...entered, receiptNo }, cartId);
  });
}
