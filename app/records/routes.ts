import { anyMember, type Route } from '@/app/navigation/route';
import { RecordScreen } from './record-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Record: { id: string };
    }
  }
}

export const recordsRoutes: Route[] = [
  { name: 'Record', component: RecordScreen, path: 'record/:id', allowed: anyMember },
];
