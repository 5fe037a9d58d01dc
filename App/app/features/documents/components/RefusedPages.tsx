import type { ReactElement } from 'react';

import Banner from '@app/components/Banner';
import { type LocalFile, useDevice, useUploadStatus } from '@app/data';
import useConfirm from '@app/hooks/useConfirm';
import usePending from '@app/hooks/usePending';

interface Props {
  documentId: string;
  shown: LocalFile;
  onRemoved: () => void;
}

/** Where the server refused to join photos, one bad page need not cost the others. */
export default function RefusedPages({
  documentId,
  shown,
  onRemoved,
}: Props): ReactElement | null {
  const device = useDevice();
  const confirm = useConfirm();
  const upload = useUploadStatus(documentId);
  const remove = usePending(async () => {
    const isSure = await confirm({
      title: 'Remove this page?',
      message: `${shown.name} is left out, and the other pages are sent again.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isSure) return;
    await device.uploads.removePage(documentId, shown.key);
    onRemoved();
    // A failure shows in the sync status.
    device.sync.everything().catch(() => undefined);
  });
  if (upload?.state !== 'refused') return null;
  return (
    <Banner
      tone="danger"
      title="Not uploaded"
      message={remove.error ?? upload.message}
      actions={[{ label: 'Remove this page', onPress: remove.run }]}
    />
  );
}
