import type { Route } from '@/app/navigation/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Contacts: { type?: 'customer' | 'supplier'; owing?: boolean } | undefined;
      ContactDetail: { id: string };
      ContactMoney: { contactId: string; kind: 'payment' | 'refund' | 'write_off'; again?: string };
    }
  }
}

export const contactsRoutes: Route[] = [];
