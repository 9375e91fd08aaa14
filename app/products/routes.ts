import { anyMember, flag, type Route } from '@/app/navigation/route';
import { can } from '@/domain/access';
import { ProductDetailScreen } from './product-detail-screen';
import { ProductFormScreen } from './product-form-screen';
import { ProductsScreen } from './products-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Products: { low?: boolean } | undefined;
      ProductDetail: { id: string };
      /** `code` is a scan that the till did not know: saving returns to the sale with it. */
      ProductForm: { id?: string; code?: string; searched?: string } | undefined;
      StockAdjust: { productId?: string; again?: string } | undefined;
      StockCount: { productId?: string; again?: string } | undefined;
      StockTransfer: { productId?: string; again?: string } | undefined;
    }
  }
}

export const productsRoutes: Route[] = [
  { name: 'Products', component: ProductsScreen, path: 'products', parse: { low: flag }, allowed: anyMember },
  { name: 'ProductDetail', component: ProductDetailScreen, path: 'products/:id', allowed: anyMember },
  {
    name: 'ProductForm',
    component: ProductFormScreen,
    path: 'products/form',
    allowed: (access) => can(access, 'manage_products'),
  },
];
