import type { Route } from '@/app/navigation/route';
import { can, type Access } from '@/domain/access';
import { PaymentScreen } from './payment-screen';
import { SellScreen } from './sell-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Payment: undefined;
    }
  }
}

const allowed = (access: Access) => can(access, 'sell');

export const tillRoutes: Route[] = [
  { name: 'Sell', component: SellScreen, path: 'sell', allowed },
  { name: 'Payment', component: PaymentScreen, path: 'payment', allowed },
];
