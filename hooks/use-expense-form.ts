import { useShop } from '@/contexts/shop';
import { plainAmount } from '@/domain/typed-numbers';
import { recordExpense } from '@/services/business/expenses';
import type { FormStart } from './form-start';
import { routeFrom, routeValues } from './route-values';
import { useRecordForm } from './use-record-form';
import { useTypedValues } from './use-typed-values';

export function useExpenseForm({ branchId, again }: FormStart<'expense'>, onSaved: () => void) {
  const shop = useShop();
  const typed = useTypedValues();
  return useRecordForm({
    defaults: {
      category: again?.entered.category ?? '',
      amount: again ? plainAmount(again.entered.amount) : '',
      route: routeValues(again?.effects.money?.[0]),
      when: again?.at ?? null,
      note: again?.entered.note ?? '',
    },
    save: ({ category, amount, route, when, note }) =>
      recordExpense(shop, {
        branchId,
        category,
        amount: typed.amount(amount),
        ...routeFrom(route),
        when: when ?? undefined,
        note: typed.optionalText(note),
      }),
    onSaved,
  });
}
