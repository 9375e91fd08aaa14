import { anyMember, type Route } from '@/app/navigation/route';
import { can } from '@/domain/access';
import { BranchesScreen } from './branches-screen';
import { BusinessScreen } from './business-screen';
import { SettingsScreen } from './settings-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
      BusinessDetails: undefined;
      Branches: undefined;
    }
  }
}

export const settingsRoutes: Route[] = [
  { name: 'Settings', component: SettingsScreen, path: 'settings', allowed: anyMember },
  {
    name: 'BusinessDetails',
    component: BusinessScreen,
    path: 'settings/business',
    allowed: (access) => access.owner,
  },
  {
    name: 'Branches',
    component: BranchesScreen,
    path: 'settings/branches',
    allowed: (access) => can(access, 'manage_branches'),
  },
];
