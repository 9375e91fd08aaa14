import type { Route } from '@/app/navigation/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Money: undefined;
      Expenses: undefined;
    }
  }
}

export const moneyRoutes: Route[] = [];
