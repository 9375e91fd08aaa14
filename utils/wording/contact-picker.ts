import type { Money } from '@/domain/money';
import type { ContactType } from '@/domain/operations/facts';

const wordsFor = (name: string, lower: string) => ({
  name,
  choose: `Choose a ${lower}`,
  change: (who: string) => `${name}: ${who}`,
  remove: `Remove the ${lower}`,
  add: `New ${lower}`,
  addNamed: (typed: string) => `Add “${typed}”`,
  none: `No ${lower}s yet`,
  noMatch: `No ${lower} matches`,
});

export const contactPickerWords = {
  customer: wordsFor('Customer', 'customer'),
  supplier: wordsFor('Supplier', 'supplier'),
  search: 'Search by name or phone',
  name: 'Name',
  phone: 'Phone',
};

/** Says who owes whom, since a sign does not. */
export function balanceInWords(type: ContactType, balance: Money, write: (amount: Money) => string): string {
  const amount = write(Math.abs(balance));
  if (balance === 0) return 'Nothing owed';
  if (type === 'customer') return balance > 0 ? `Owes ${amount}` : `Has ${amount} credit`;
  return balance > 0 ? `We owe ${amount}` : `Owes us ${amount}`;
}
