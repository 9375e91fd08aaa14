import type { Route } from '@/app/navigation/route';
import type { Day } from '@/domain/calendar';
import type { Method } from '@/domain/methods';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Money: undefined;
      /** `branch` overrides the header's choice. */
      MoneyLedger: { method: Method; from?: Day; to?: Day; search?: string; branch?: string };
      OpeningBalances: undefined;
      Expenses: undefined;
      ExpenseForm: { again?: string } | undefined;
      Moves: undefined;
      MoveForm: { again?: string } | undefined;
      CashUp: { again?: string } | undefined;
      CashUps: undefined;
      Providers: undefined;
    }
  }
}

export const moneyRoutes: Route[] = [];
