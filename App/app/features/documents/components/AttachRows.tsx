import { type ReactElement, useRef } from 'react';

import { KEPT_FILES } from '@home-equipment/data/file-types';

import Row from '@app/components/Row';
import useToast from '@app/hooks/useToast';
import { pickPhotos, takePhoto } from '@app/modules/camera';
import { pickDocuments } from '@app/modules/filePicker';
import type { PickedFile } from '@app/modules/pickedFile.types';
import type { IconName } from '@app/theme';

import { isRefused } from '../drafts';

interface Props {
  /** Offers PDFs and other files too. */
  takesFiles?: boolean;
  multiple?: boolean;
  disabled?: boolean;
  /** What it throws is shown as a toast. */
  onPick: (files: PickedFile[]) => unknown;
}

/** Rows for a Group: the camera, the photo library and the file picker. */
export default function AttachRows({
  takesFiles,
  multiple,
  disabled,
  onPick,
}: Props): ReactElement {
  const toast = useToast();
  const isPicking = useRef(false);
  const plural = multiple ? 's' : '';

  async function attach(pick: typeof pickPhotos): Promise<void> {
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const picked = await pick({ multiple });
      const files = picked.filter(file => !isRefused(file));
      if (files.length) await onPick(files);
      const refused = picked.filter(isRefused).map(file => file.name);
      if (refused.length)
        throw new Error(
          `${refused.join(', ')} cannot be kept. ${KEPT_FILES} can.`,
        );
    } catch (error) {
      toast((error as Error).message, { tone: 'danger' });
    } finally {
      isPicking.current = false;
    }
  }

  const row = (
    title: string,
    icon: IconName,
    pick: typeof pickPhotos,
  ): ReactElement => (
    <Row
      button
      title={title}
      icon={icon}
      disabled={disabled}
      onPress={() => attach(pick)}
    />
  );
  return (
    <>
      {row('Take photo', 'camera-outline', takePhoto)}
      {row(`Choose photo${plural}`, 'image-outline', pickPhotos)}
      {takesFiles &&
        row(`Choose file${plural}`, 'folder-outline', pickDocuments)}
    </>
  );
}
