import type { Route } from '@/app/navigation/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Staff: undefined;
    }
  }
}

export const staffRoutes: Route[] = [];
