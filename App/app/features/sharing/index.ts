import type { Screens } from '@app/routes';

import CompanyScreen from './screens/CompanyScreen';
import PeopleScreen from './screens/PeopleScreen';
import PersonScreen from './screens/PersonScreen';

export { default as PendingInvitations } from './components/PendingInvitations';
export { default as SharingRows } from './components/SharingRows';

export const screens = {
  People: PeopleScreen,
  EditPerson: PersonScreen,
  EditCompany: CompanyScreen,
} satisfies Partial<Screens>;
