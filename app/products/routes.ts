import type { Route } from '@/app/navigation/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Products: { low?: boolean } | undefined;
      ProductDetail: { id: string };
      /** `code` is a scan that the till did not know: saving returns to the sale with it. */
      ProductForm: { id?: string; code?: string } | undefined;
      StockAdjust: { productId?: string; again?: string } | undefined;
      StockCount: { productId?: string; again?: string } | undefined;
      StockTransfer: { productId?: string; again?: string } | undefined;
    }
  }
}

export const productsRoutes: Route[] = [];
