import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useDevice, useUploadStatus } from '@app/data';
import useToast from '@app/hooks/useToast';
import { pickPhotos, takePhoto } from '@app/modules/camera';
import { pickDocuments } from '@app/modules/filePicker';
import type { PickedFile } from '@app/modules/pickedFile.types';

import AttachmentThumbnail from './AttachmentThumbnail';

const SOURCES = [
  { title: 'Take photo', icon: 'camera', pick: takePhoto },
  { title: 'Choose photo', icon: 'image', pick: pickPhotos },
  { title: 'Choose file', icon: 'file-pdf-box', pick: pickDocuments },
] as const;

interface Props {
  propertyId: string;
  documentId: string | null;
  /** Only a saved document can be opened. */
  isSaved: boolean;
  isReading: boolean;
  disabled: boolean;
  footer?: string;
  onChange: (documentId: string | null) => void;
}

export default function ReceiptFile({
  propertyId,
  documentId,
  isSaved,
  isReading,
  disabled,
  footer,
  onChange,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const device = useDevice();
  const toast = useToast();
  const upload = useUploadStatus(documentId);

  async function attach(pick: () => Promise<PickedFile[]>): Promise<void> {
    try {
      const files = await pick();
      if (files.length) onChange(await device.uploads.keep(propertyId, files));
    } catch (error) {
      toast((error as Error).message, { tone: 'danger' });
    }
  }

  if (!documentId) {
    return disabled ? null : (
      <Group footer={footer}>
        {SOURCES.map(({ pick, ...row }) => (
          <Row key={row.title} button {...row} onPress={() => attach(pick)} />
        ))}
      </Group>
    );
  }
  const open = () => navigation.navigate('Document', { documentId });
  const unsavedTitle = isReading ? 'Reading the receipt…' : 'Receipt attached';
  return (
    <Group>
      <Row
        title={isSaved ? 'View receipt' : unsavedTitle}
        subtitle={upload?.state === 'refused' ? upload.message : undefined}
        tone="danger"
        busy={isReading}
        leading={<AttachmentThumbnail documentId={documentId} />}
        onPress={isSaved ? open : undefined}
      />
      {!disabled && (
        <Row button title="Remove file" onPress={() => onChange(null)} />
      )}
    </Group>
  );
}
