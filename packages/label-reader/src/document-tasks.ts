import { prepareUpload } from './upload/prepare-upload';
import { renderPreview } from './upload/render-preview';

/** Work that a user waits for. */
export const documentTasks = { prepareUpload, renderPreview };

/** Background work, which gives way to scans. */
export const indexingTasks = {};
