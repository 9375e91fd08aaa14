import { anyMember, type Route } from '@/app/navigation/route';
import { AttentionScreen } from './attention-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NeedsAttention: undefined;
    }
  }
}

export const attentionRoutes: Route[] = [
  { name: 'NeedsAttention', component: AttentionScreen, path: 'attention', allowed: anyMember },
];
