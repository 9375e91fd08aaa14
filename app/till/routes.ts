import type { Route } from '@/app/navigation/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Payment: undefined;
    }
  }
}

export const tillRoutes: Route[] = [];
