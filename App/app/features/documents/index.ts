import type { Screens } from '@app/routes';

import AddDocumentsScreen from './screens/AddDocumentsScreen';
import DocumentScreen from './screens/DocumentScreen';
import EditDocumentScreen from './screens/EditDocumentScreen';
import FindManualScreen from './screens/FindManualScreen';
import ManualSiteScreen from './screens/ManualSiteScreen';
import PhotoScreen from './screens/PhotoScreen';

export { default as AttachedPhoto } from './components/AttachedPhoto';
export { default as AttachmentThumbnail } from './components/AttachmentThumbnail';
export { default as AttachRows } from './components/AttachRows';
export { default as DocumentsTab } from './components/DocumentsTab';
export { default as useAssetOptions } from './hooks/useAssetOptions';
export { default as useIncomingFiles } from './hooks/useIncomingFiles';
export { default as usePhotoUri } from './hooks/usePhotoUri';
export { KINDS as DOCUMENT_LOOKS, titleOf as documentTitle } from './wording';

export const screens = {
  Document: DocumentScreen,
  Photo: PhotoScreen,
  AddDocuments: AddDocumentsScreen,
  EditDocument: EditDocumentScreen,
  FindManual: FindManualScreen,
  ManualSite: ManualSiteScreen,
} satisfies Partial<Screens>;
