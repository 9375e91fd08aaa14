import type { Route } from '@/app/navigation/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Products: { low?: boolean } | undefined;
      ProductDetail: { id: string };
      ProductForm: { id?: string; code?: string } | undefined;
    }
  }
}

export const productsRoutes: Route[] = [];
