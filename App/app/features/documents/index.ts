import type { FeatureScreen } from '@app/utils/screens';

import AddDocumentsScreen from './screens/AddDocumentsScreen';
import DocumentScreen from './screens/DocumentScreen';
import EditDocumentScreen from './screens/EditDocumentScreen';

export { default as DocumentsTab } from './components/DocumentsTab';
export { KINDS as DOCUMENT_LOOKS, titleOf as documentTitle } from './wording';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      AddDocuments: { assetId: string };
      EditDocument: { documentId: string };
    }
  }
}

export const screens: FeatureScreen[] = [
  { name: 'Document', component: DocumentScreen },
  { name: 'AddDocuments', component: AddDocumentsScreen, isModal: true },
  { name: 'EditDocument', component: EditDocumentScreen, isModal: true },
];
