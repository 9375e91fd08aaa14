import { attentionRoutes } from '@/app/attention/routes';
import { contactsRoutes } from '@/app/contacts/routes';
import { moneyRoutes } from '@/app/money/routes';
import { productImportRoutes } from '@/app/product-import/routes';
import { productsRoutes } from '@/app/products/routes';
import { purchasesRoutes } from '@/app/purchases/routes';
import { recordsRoutes } from '@/app/records/routes';
import { reportsRoutes } from '@/app/reports/routes';
import { salesRoutes } from '@/app/sales/routes';
import { settingsRoutes } from '@/app/settings/routes';
import { staffRoutes } from '@/app/staff/routes';
import { tillRoutes } from '@/app/till/routes';
import type { Route } from './route';

export const routes: Route[] = [
  ...attentionRoutes,
  ...contactsRoutes,
  ...moneyRoutes,
  ...productImportRoutes,
  ...productsRoutes,
  ...purchasesRoutes,
  ...recordsRoutes,
  ...reportsRoutes,
  ...salesRoutes,
  ...settingsRoutes,
  ...staffRoutes,
  ...tillRoutes,
];
