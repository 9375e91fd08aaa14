import type { Route } from '@/app/navigation/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NeedsAttention: undefined;
    }
  }
}

export const attentionRoutes: Route[] = [];
