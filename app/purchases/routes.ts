import type { Route } from '@/app/navigation/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Purchases: undefined;
    }
  }
}

export const purchasesRoutes: Route[] = [];
