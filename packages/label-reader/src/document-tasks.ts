import { findInvoiceParts } from './manual/find-invoice-parts';
import { findManualParts } from './manual/find-manual-parts';
import { readPages } from './manual/read-pages';
import { readPartLabel } from './part-label/read-part-label';
import { readReceipt } from './receipt/read-receipt';
import { preparePage, prepareUpload } from './upload/prepare-upload';
import { renderPreview } from './upload/render-preview';

/** Work that a user waits for. */
export const documentTasks = {
  preparePage,
  prepareUpload,
  renderPreview,
  readReceipt,
  readPartLabel,
};

/** Background work, which gives way to scans. */
export const indexingTasks = { readPages, findManualParts, findInvoiceParts };
