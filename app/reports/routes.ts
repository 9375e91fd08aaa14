import type { Route } from '@/app/navigation/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Reports: { type?: string } | undefined;
    }
  }
}

export const reportsRoutes: Route[] = [];
