import { eq } from 'drizzle-orm';

import { field, listRows } from '../../records/queries';
import { changesTo, type WriteHook } from '../../records/writer';

/** A receipt takes its image with it, unless that is also another receipt's, or is filed as something else. */
export const removeImagesOfDeletedReceipts: WriteHook = async (
  changes,
  writer,
) => {
  const imageIds = changesTo('receipt', changes).flatMap(
    ({ before, after }) => (!after && before?.documentId) || [],
  );
  await writer.load(imageIds);
  for (const id of imageIds) {
    const image = writer.get('document', id);
    if (image?.kind !== 'receipt') continue;
    const [otherReceipt] = await listRows(writer.tx, 'receipt', {
      propertyId: image.propertyId,
      where: eq(field('documentId'), id),
      limit: 1,
    });
    if (!otherReceipt) await writer.remove(id);
  }
};
