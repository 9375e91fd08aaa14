import type { Route } from '@/app/navigation/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Record: { id: string };
    }
  }
}

export const recordsRoutes: Route[] = [];
