import type { Route } from '@/app/navigation/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Sales: undefined;
      Receipt: { id: string };
    }
  }
}

export const salesRoutes: Route[] = [];
