import type { Route } from '@/app/navigation/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
    }
  }
}

export const settingsRoutes: Route[] = [];
