import type { Route } from '@/app/navigation/route';
import { can, type Access } from '@/domain/access';
import type { Day } from '@/domain/calendar';
import type { Method } from '@/domain/methods';
import { CashUpScreen } from './cash-up-screen';
import { CashUpsScreen } from './cash-ups-screen';
import { ExpenseFormScreen } from './expense-form-screen';
import { ExpensesScreen } from './expenses-screen';
import { LedgerScreen } from './ledger-screen';
import { MoneyScreen } from './money-screen';
import { MoveFormScreen } from './move-form-screen';
import { MovesScreen } from './moves-screen';
import { OpeningBalancesScreen } from './opening-balances-screen';
import { ProvidersScreen } from './providers-screen';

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

const seesBalances = (access: Access) => can(access, 'view_reports');
const spends = (access: Access) => can(access, 'expenses');
const seesSpending = (access: Access) => spends(access) || seesBalances(access);

export const moneyRoutes: Route[] = [
  { name: 'Money', component: MoneyScreen, path: 'money', allowed: seesBalances },
  { name: 'MoneyLedger', component: LedgerScreen, path: 'money/ledger/:method', allowed: seesBalances },
  {
    name: 'OpeningBalances',
    component: OpeningBalancesScreen,
    path: 'money/opening',
    allowed: (access) => spends(access) && seesBalances(access),
  },
  {
    name: 'Providers',
    component: ProvidersScreen,
    path: 'money/providers',
    allowed: (access) => access.owner,
  },
  { name: 'Expenses', component: ExpensesScreen, path: 'expenses', allowed: seesSpending },
  { name: 'ExpenseForm', component: ExpenseFormScreen, path: 'expenses/new', allowed: spends },
  { name: 'Moves', component: MovesScreen, path: 'moves', allowed: seesSpending },
  { name: 'MoveForm', component: MoveFormScreen, path: 'moves/new', allowed: spends },
  { name: 'CashUps', component: CashUpsScreen, path: 'cash-ups', allowed: seesBalances },
  { name: 'CashUp', component: CashUpScreen, path: 'cash-ups/new', allowed: (access) => can(access, 'sell') },
];
