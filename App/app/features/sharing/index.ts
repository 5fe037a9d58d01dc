import type { FeatureScreen } from '@app/utils/screens';

import CompanyScreen from './screens/CompanyScreen';
import PeopleScreen from './screens/PeopleScreen';
import PersonScreen from './screens/PersonScreen';

export { default as PendingInvitations } from './components/PendingInvitations';
export { default as SharingRows } from './components/SharingRows';

export const screens: FeatureScreen[] = [
  { name: 'People', component: PeopleScreen },
  { name: 'EditPerson', component: PersonScreen, isModal: true },
  { name: 'EditCompany', component: CompanyScreen, isModal: true },
];
