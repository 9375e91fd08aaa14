import type { Route } from '@/app/navigation/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Purchases: undefined;
      PurchaseForm:
        { isReturn?: boolean; supplierId?: string; productId?: string; again?: string } | undefined;
    }
  }
}

export const purchasesRoutes: Route[] = [];
