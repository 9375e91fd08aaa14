import type { Route } from '@/app/navigation/route';
import { can } from '@/domain/access';
import type { ReportType } from '@/services/business/reports/report-types';
import { ReportsScreen } from './reports-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Reports: { type?: ReportType } | undefined;
    }
  }
}

export const reportsRoutes: Route[] = [
  {
    name: 'Reports',
    component: ReportsScreen,
    path: 'reports',
    allowed: (access) => can(access, 'view_reports'),
  },
];
